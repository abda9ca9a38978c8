import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@/assets/theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Cards or a form, inside the screen's margins. Buttons take a tap while the keyboard is open. */
export function ScrollBody({ contentContainerStyle, ...rest }: Props): ReactNode {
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
