import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { Icon } from '../Icon';

export function BrandMark(): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.tile, { backgroundColor: colors.dangerFill }]}>
      <Icon icon={Flame} size={44} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', borderRadius: radius.sheet, padding: space.edge },
});
