import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@/assets/theme';

/** Cards or a form, inside the screen's margins. Buttons take a tap while the keyboard is open. */
export function ScrollBody({ contentContainerStyle, ...rest }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
});
