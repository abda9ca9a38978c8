import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabButton } from '@/components/molecules';
import { useColors } from '@/context/ThemeContext';

import type { TabRoutes } from './routes';

const tabs: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  Month: { label: 'Month', icon: CalendarDays },
  MyShifts: { label: 'My shifts', icon: ClipboardList },
  Giveaways: { label: 'Giveaways', icon: ArrowLeftRight },
  Alerts: { label: 'Alerts', icon: Bell },
  Settings: { label: 'Settings', icon: Settings },
};

/** A tab's count is its screen's `tabBarBadge` option. */
export function TabStrip({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const frame = {
    backgroundColor: colors.page,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.strip, frame]}>
      {state.routes.map((route, index) => (
        <TabButton
          count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          isActive={index === state.index}
          key={route.key}
          onPress={() => navigation.navigate(route.name)}
          {...tabs[route.name as keyof TabRoutes]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderTopWidth: 1 },
});
