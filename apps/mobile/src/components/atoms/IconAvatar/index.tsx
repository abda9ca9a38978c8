import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, tint, type Tone } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { Icon } from '../Icon';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  /** An outline with nothing in it: the place of someone who is missing. */
  dashed?: boolean;
};

export function IconAvatar({ icon, tone = 'accent', dashed }: Props): ReactNode {
  const color = useColors()[tone];

  return (
    <View
      style={[
        styles.circle,
        dashed ? [styles.dashed, { borderColor: color }] : { backgroundColor: tint(color) },
      ]}
    >
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.avatar / 2,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
