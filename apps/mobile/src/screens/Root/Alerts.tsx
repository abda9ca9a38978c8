import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { BlankSlate, InlineRefusal } from '@/components/molecules';
import { AlertCard } from '@/components/organisms';
import { QueryList, TabScreen } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useAlerts, useMarkAllRead, useUnreadAlertCount } from '@/hooks/alerts/useAlerts';
import { useNow } from '@/hooks/time/useNow';
import { describeAge, describeDay } from '@/utils/alertTimes';

export function AlertsScreen(): ReactNode {
  const { timezone } = useDepartment();
  const now = useNow();
  const query = useAlerts();
  const unreadCount = useUnreadAlertCount();
  const markAllRead = useMarkAllRead();

  return (
    <TabScreen
      actions={
        unreadCount > 0 && (
          <Button
            busy={markAllRead.isBusy}
            disabled={markAllRead.isOffline}
            label="Mark all read"
            onPress={markAllRead.run}
            variant="text"
          />
        )
      }
      query={query}
      title="Alerts"
    >
      <QueryList
        empty={
          <BlankSlate
            hint="Reminders, open spots and calls for help arrive here."
            icon={Bell}
            title="No alerts yet"
          />
        }
        header={markAllRead.error && <InlineRefusal error={markAllRead.error} />}
        headingOf={(alert) => describeDay(alert.createdAt, now, timezone)}
        items={query.data?.pages.flatMap((page) => page.alerts)}
        keyOf={(alert) => alert.id}
        query={query}
        renderItem={(alert) => (
          <AlertCard
            age={describeAge(alert.createdAt, now, timezone)}
            alert={alert}
            key={alert.id}
          />
        )}
      />
    </TabScreen>
  );
}
