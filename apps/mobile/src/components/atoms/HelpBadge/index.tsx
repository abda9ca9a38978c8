import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts } from '@/assets/theme';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../AppText';

export function HelpBadge(): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.dangerFill }]}>
      <AppText allowFontScaling={false} centered style={styles.mark} tone="onFill" variant="tab">
        !
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 14, height: 14, borderRadius: 7 },
  mark: { fontFamily: fonts.bold },
});
