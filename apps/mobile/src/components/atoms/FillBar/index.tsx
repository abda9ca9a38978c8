import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

type Props = {
  filled: number;
  total: number;
  /** Without it, the bar is green when full and amber when short. */
  color?: 'accentMark';
  height?: number;
};

/** In a row it takes the width that is left. Put the count in words beside it. */
export function FillBar({ filled, total, color, height = 6 }: Props): ReactNode {
  const colors = useColors();
  const share = total > 0 ? Math.min(filled / total, 1) : 0;
  const fill = colors[color ?? (share === 1 ? 'success' : 'warning')];

  return (
    <View aria-hidden style={[styles.bar, { height, borderRadius: height / 2 }]}>
      <Svg height={height} style={StyleSheet.absoluteFill} width="100%">
        <Rect fill={colors.line} height={height} rx={height / 2} width="100%" />
        {share > 0 && (
          <Rect fill={fill} height={height} rx={height / 2} width={`${share * 100}%`} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, overflow: 'hidden' },
});
