import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { AppText } from '@/components/atoms';

type Props = { title: string };

export function SectionHeading({ title }: Props): ReactNode {
  return (
    <AppText role="heading" style={styles.heading} tone="quiet" variant="captionStrong">
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, letterSpacing: 0.6, textTransform: 'uppercase' },
});
