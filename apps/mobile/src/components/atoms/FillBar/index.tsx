import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

const REGULAR = { width: 200, height: 6 };
const SMALL = { width: 36, height: 5 };

type Props = {
  filled: number;
  total: number;
  /** Without it, the bar is green when full and amber when short. */
  color?: 'accentMark';
  small?: boolean;
};

/** In a row it takes the width that is left. Put the count in words beside it. */
export function FillBar({ filled, total, color, small }: Props): ReactNode {
  const colors = useColors();
  const { width, height } = small ? SMALL : REGULAR;
  const share = total > 0 ? Math.min(filled / total, 1) : 0;
  const fill = colors[color ?? (share === 1 ? 'success' : 'warning')];

  // The drawing is stretched: on a phone, a shape sized in percent keeps its first width for good.
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      <Svg
        height={height}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${width} ${height}`}
        width="100%"
      >
        <Rect fill={colors.line} height={height} rx={height / 2} width={width} />
        {share > 0 && <Rect fill={fill} height={height} rx={height / 2} width={width * share} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1 },
});
