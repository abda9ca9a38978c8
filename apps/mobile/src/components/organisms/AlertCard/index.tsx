import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { AppText, Button, Column, IconAvatar, Row } from '@/components/atoms';
import { ActionCard } from '@/components/molecules';
import { useColors } from '@/context/ThemeContext';
import { useMarkRead } from '@/hooks/alerts/useAlerts';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { joinFacts } from '@/utils/joinFacts';
import type { Alert } from '@rigseat/domain';

import { HelpAnswers } from './HelpAnswers';
import { alertLooks } from './looks';

const LONG_BODY = 300;
const FOLDED_LINES = 5;

type Props = { alert: Alert; age: string };

export function AlertCard({ alert, age }: Props): ReactNode {
  const navigation = useStackNavigation();
  const colors = useColors();
  const markRead = useMarkRead();
  const { id, type, title, body, read, help, shiftId, spotId } = alert;
  const [isFolded, setIsFolded] = useState(body.length > LONG_BODY);

  function noteRead(): void {
    if (!read && !markRead.isOffline) markRead.run(id);
  }

  function open(): void {
    noteRead();
    if (shiftId) navigation.navigate('ShiftDetail', { shiftId });
    else navigation.navigate('Tabs', { screen: type === 'certification' ? 'Settings' : 'Month' });
  }

  const showAll = isFolded && (
    <Button label="Show all" onPress={() => setIsFolded(false)} variant="text" />
  );
  const answers = help && spotId !== null && (
    <HelpAnswers help={help} onAnswered={noteRead} spotId={spotId} />
  );

  return (
    <ActionCard
      accessibilityLabel={joinFacts(!read && 'Unread', title, body, age)}
      actions={
        (showAll || answers) && (
          <>
            {showAll}
            {answers}
          </>
        )
      }
      onPress={open}
    >
      <Row gap="md" style={styles.row}>
        <IconAvatar {...alertLooks[type]} />
        <Column fill gap="xxs">
          <Row spread>
            <AppText variant="strong">{title}</AppText>
            {!read && <View style={[styles.dot, { backgroundColor: colors.accentMark }]} />}
          </Row>
          <AppText numberOfLines={isFolded ? FOLDED_LINES : undefined} tone="quiet">
            {body}
          </AppText>
          <AppText tone="quiet" variant="caption">
            {age}
          </AppText>
        </Column>
      </Row>
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
