import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/assets/theme';
import { AppText, Icon, Row } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { useColors } from '@/context/ThemeContext';
import type { ScreenQuery } from '@/data/queryClient';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useToday } from '@/hooks/time/useNow';
import { useStoreSelector } from '@/store';
import { formatDate, toInstant, toWallClock, type WallClock } from '@rigseat/domain';

type Props = { query?: ScreenQuery };

function describeSaved({ date, time }: WallClock, today: string): string {
  const day = date === today ? '' : `${formatDate(date, 'monthAndDay')} `;
  return `Offline · showing what was saved ${day}at ${time}`;
}

export function OfflineBanner({ query }: Props): ReactNode {
  const colors = useColors();
  const { timezone } = useDepartment();
  const today = useToday();
  const isOffline = useIsOffline();
  const clockOffsetMs = useStoreSelector((state) => state.connection.clockOffsetMs);

  const saved = query?.data === undefined ? undefined : query;
  if (!isOffline && !saved?.error) return null;

  const savedAt = saved && toWallClock(toInstant(saved.dataUpdatedAt + clockOffsetMs), timezone);

  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor: colors.warningFill }]}>
      <Icon icon={WifiOff} size={size.smallIcon} tone="onWarningFill" />
      <AppText tone="onWarningFill" variant="captionStrong">
        {savedAt ? describeSaved(savedAt, today) : 'Offline'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.edge, paddingVertical: space.sm },
});
