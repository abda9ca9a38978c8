import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, size, space, TIGHT_FONT_SCALE } from '@/assets/theme';
import { AppText, Column, Icon } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';

type Props = {
  label: string;
  icon: LucideIcon;
  count: number;
  isActive: boolean;
  onPress: () => void;
};

export function TabButton({ label, icon, count, isActive, onPress }: Props): ReactNode {
  const colors = useColors();
  const tone = isActive ? 'accent' : 'quiet';
  const growth = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isActive ? 1 : 0) }],
  }));

  return (
    <TouchableRipple
      accessibilityLargeContentTitle={label}
      accessibilityShowsLargeContentViewer
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-selected={isActive}
      onPress={onPress}
      role="tab"
      style={styles.tab}
    >
      <Column gap="xs" style={styles.content}>
        <Animated.View style={[styles.line, { backgroundColor: colors.accentMark }, growth]} />
        <Icon icon={icon} size={size.barIcon} tone={tone} />
        <AppText
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          numberOfLines={1}
          tone={tone}
          variant="tab"
        >
          {label}
        </AppText>
        {count > 0 && (
          <View style={[styles.count, { backgroundColor: colors.dangerFill }]}>
            <AppText
              centered
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              tone="onFill"
              variant="captionStrong"
            >
              {count > 99 ? '99+' : count}
            </AppText>
          </View>
        )}
      </Column>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  content: { alignItems: 'center', paddingBottom: space.sm },
  line: { width: size.target, height: 3, marginBottom: space.xxs, borderRadius: radius.round },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '54%',
    minWidth: 16,
    borderRadius: radius.round,
    paddingHorizontal: space.xs,
  },
});
