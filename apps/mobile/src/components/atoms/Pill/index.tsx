import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tint } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../AppText';

export type Status = { label: string; tone: 'accent' | 'danger' | 'quiet' | 'success' | 'warning' };

/** A status. Only `danger` is solid, so that it stands out from the rest. */
export function Pill({ label, tone }: Status): ReactNode {
  const colors = useColors();
  const isSolid = tone === 'danger';
  const ground = isSolid
    ? { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill }
    : { backgroundColor: tint(colors[tone]), borderColor: colors[tone] };

  return (
    <View style={[styles.pill, ground]}>
      <AppText tone={isSolid ? 'onFill' : tone} variant="captionStrong">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
});
