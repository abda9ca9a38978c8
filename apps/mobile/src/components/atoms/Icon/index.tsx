import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { size as sizes, type Tone } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

type Props = { icon: LucideIcon; tone?: Tone; size?: number; filled?: boolean };

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'quiet', size = sizes.icon, filled }: Props): ReactNode {
  const color = useColors()[tone];

  return (
    <View aria-hidden>
      <Glyph color={color} fill={filled ? color : 'none'} size={size} strokeWidth={1.8} />
    </View>
  );
}
