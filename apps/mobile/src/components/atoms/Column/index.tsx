import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type Space } from '@/assets/theme';

type Props = ViewProps & {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
