import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size, space } from '@/assets/theme';
import { AppText, Card, Row } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { useDuties } from '@/hooks/duty/useDuties';
import { useNow } from '@/hooks/time/useNow';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { countdownOf } from '@/utils/duty/countdown';
import { joinFacts } from '@/utils/joinFacts';
import { formatDay } from '@rigseat/domain';

import { DutyButton } from '../DutyButton';

/** The next or current shift, in the little height that Month can spare. */
export function CountdownStrip(): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useDepartment();
  const now = useNow();
  const duty = useDuties().mostPressing;
  if (!duty) return null;

  const { status, headline } = countdownOf(duty, now, timezone);

  return (
    <Card contentStyle={styles.card}>
      <Row wrap>
        <TouchableRipple
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: duty.shiftId })}
          role="button"
          style={styles.text}
        >
          <View>
            <AppText tone="quiet" variant="caption">
              {joinFacts(status, !duty.action && formatDay(duty.start, timezone), duty.shiftName)}
            </AppText>
            <AppText variant="cardTitle">{headline}</AppText>
          </View>
        </TouchableRipple>
        {duty.action && <DutyButton assignment={duty} key={duty.id} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  text: { flexBasis: 120, flexGrow: 1, minHeight: size.target, justifyContent: 'center' },
});
