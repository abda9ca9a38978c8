import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, FillBar, Icon, Pill, Row } from '@/components/atoms';
import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { joinFacts } from '@/utils/joinFacts';
import { isOnShift, openSpotsOf } from '@/utils/shifts';
import { fillOf, formatHours, type Shift } from '@rigseat/domain';

type Props = { shift: Shift; showsStation: boolean; onPress: () => void };

function describeCrew(shift: Shift): string {
  const { filled, total, needsHelp } = fillOf(shift.spots);
  if (shift.isHomeShift && !needsHelp) return `${filled} on call`;

  const openLabels = [...new Set(openSpotsOf(shift).map((spot) => spot.label))];
  return joinFacts(
    `${filled} of ${total}`,
    openLabels.length > 0 && `${openLabels.join(', ')} open`,
  );
}

export function ShiftCard({ shift, showsStation, onPress }: Props): ReactNode {
  const { timezone } = useDepartment();
  const { memberId } = useCurrentMember();
  const { filled, total, needsHelp } = fillOf(shift.spots);
  const isMine = isOnShift(shift, memberId);
  const hours = formatHours(shift, timezone);
  const facts = joinFacts(showsStation && shift.station, describeCrew(shift));

  return (
    <Card
      accessibilityLabel={joinFacts(
        shift.name,
        hours,
        facts,
        isMine && 'yours',
        needsHelp && 'needs help',
      )}
      gap="sm"
      onPress={onPress}
    >
      <Row spread wrap>
        <Row style={styles.title}>
          {shift.isHomeShift && <Icon icon={House} />}
          <AppText variant="cardTitle">
            {shift.name}{' '}
            <AppText tone="quiet" variant="caption">
              {hours}
            </AppText>
          </AppText>
        </Row>
        <Row gap="xs" wrap>
          {isMine && <Pill label="Yours" tone="accent" />}
          {needsHelp && <Pill label="Needs help" tone="danger" />}
        </Row>
      </Row>
      <Row wrap>
        {(!shift.isHomeShift || needsHelp) && (
          <View style={styles.bar}>
            <FillBar filled={filled} total={total} />
          </View>
        )}
        <AppText tone="quiet" variant="caption">
          {facts}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  bar: { flexBasis: 72, flexGrow: 1 },
});
