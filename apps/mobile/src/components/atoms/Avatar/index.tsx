import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { size, textStyles, TIGHT_FONT_SCALE, tint } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

type Props = { name: string };

function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: Props): ReactNode {
  const colors = useColors();

  return (
    <PaperAvatar.Text
      aria-hidden
      color={colors.accent}
      label={initialsOf(name)}
      labelStyle={textStyles.strong}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      size={size.avatar}
      style={{ backgroundColor: tint(colors.accent) }}
    />
  );
}
