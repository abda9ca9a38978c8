import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { AppText, Column, IconAvatar } from '@/components/atoms';

type Props = {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  /** A button. */
  children?: ReactNode;
};

export function BlankSlate({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Column style={styles.state}>
      <IconAvatar icon={icon} />
      <Column gap="xs">
        <AppText centered variant="cardTitle">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText centered tone="quiet">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
});
