import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, space } from '@/assets/theme';
import { Card, Column } from '@/components/atoms';

type Props = {
  children: ReactNode;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Buttons. They sit outside the part that opens, where a screen reader can reach them. */
  actions?: ReactNode;
};

/** A card that opens something, and may have buttons of its own. */
export function ActionCard({ children, onPress, accessibilityLabel, actions }: Props): ReactNode {
  return (
    <Card contentStyle={styles.card}>
      <TouchableRipple
        aria-label={accessibilityLabel}
        borderless
        onPress={() => onPress()}
        role="button"
        style={[styles.body, Boolean(actions) && styles.aboveActions]}
      >
        <Column gap="sm">{children}</Column>
      </TouchableRipple>
      {Boolean(actions) && (
        <Column gap="sm" style={styles.actions}>
          {actions}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { borderRadius: radius.card, padding: space.lg },
  aboveActions: { paddingBottom: space.md },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
