import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { AppText, Column, Pill, Row } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';
import { countOf, type CoverPlan, listOf } from '@rigseat/domain';

const NAMES_SHOWN = 3;

type Props = {
  plan: CoverPlan;
  isBest: boolean;
  /** Its button. */
  children: ReactNode;
};

/** "June Park, Amir Darzi, Cal Vance and 11 more" */
function nameCandidates({ candidates }: CoverPlan): string {
  const names = candidates.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName);
  const others = candidates.length - names.length;
  return listOf(others > 0 ? [...names, `${others} more`] : names);
}

export function CoverPlanCard({ plan, isBest, children }: Props): ReactNode {
  const colors = useColors();

  return (
    <Column
      gap="sm"
      style={[styles.card, { borderColor: isBest ? colors.accentMark : colors.line }]}
    >
      <Row gap="xs" wrap>
        {isBest && <Pill label="Best" tone="accent" />}
        <Pill
          label={plan.moves.length === 0 ? 'No moves' : countOf(plan.moves.length, 'move')}
          tone="quiet"
        />
        {plan.openSpot === null && <Pill label="Nobody to call" tone="success" />}
      </Row>
      <AppText variant="strong">{plan.sentence}</AppText>
      {plan.candidates.length > 0 && (
        <AppText tone="quiet" variant="caption">
          {nameCandidates(plan)}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.lg },
});
