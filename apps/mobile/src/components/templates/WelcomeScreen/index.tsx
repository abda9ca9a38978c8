import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { AppText, BrandMark, Column, Entrance } from '@/components/atoms';

import { ScreenFrame } from '../ScreenFrame';
import { ScrollBody } from '../ScrollBody';

type Props = { title: string; subtitle: string; children: ReactNode };

/** The screens on the way in: the mark and a title over a card. */
export function WelcomeScreen({ title, subtitle, children }: Props): ReactNode {
  return (
    <ScreenFrame>
      <ScrollBody contentContainerStyle={styles.content}>
        <BrandMark />
        <Column gap="xs" style={styles.titles}>
          <AppText centered role="heading" variant="display">
            {title}
          </AppText>
          <AppText centered tone="quiet">
            {subtitle}
          </AppText>
        </Column>
        <Entrance>
          <Column gap="lg">{children}</Column>
        </Entrance>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  titles: { marginBottom: space.md },
});
