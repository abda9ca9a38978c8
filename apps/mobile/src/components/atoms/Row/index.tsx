import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type Space } from '@/assets/theme';

type Props = ViewProps & {
  gap?: Space;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Lets children drop to a new line, as large text needs. */
  wrap?: boolean;
};

export function Row({ gap = 'sm', spread, wrap, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[styles.row, { gap: space[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
