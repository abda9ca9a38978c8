import type { ReactNode } from 'react';

import { AppText, Card } from '@/components/atoms';
import { InlineRefusal, QueryFallback, SegmentedControl } from '@/components/molecules';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { countOf, prefsSchema } from '@rigseat/domain';

import { ChannelTable } from './ChannelTable';
import { PermissionNotice } from './PermissionNotice';

const LEAD_TIME = 'Remind me before a shift';

const leadTimes = [...prefsSchema.shape.leadHours.values].map((hours) => ({
  value: hours,
  label: countOf(hours, 'hour'),
}));

export function AlertPrefsCard(): ReactNode {
  const isOffline = useIsOffline();
  const { query, prefs, save, error } = usePrefs();
  const { permission, ask, openSystemSettings } = useNotificationPermission();
  const isPushOff = permission === 'refused' || permission === 'notAsked';
  if (!prefs) return <QueryFallback query={query} skeletonHeights={[260]} />;

  return (
    <Card gap="sm">
      {isPushOff && (
        <PermissionNotice
          action="Turn on"
          onPress={permission === 'refused' ? openSystemSettings : ask}
          title="Push off — e-mail only"
        />
      )}
      {permission === 'grantedButLate' && prefs.reminderPush && (
        <PermissionNotice
          action="Allow alarms"
          onPress={openSystemSettings}
          title="Reminders may be late"
        />
      )}
      <ChannelTable isPushOff={isPushOff} onChange={save} prefs={prefs} />
      <AppText tone="quiet" variant="caption">
        {LEAD_TIME}
      </AppText>
      <SegmentedControl
        disabled={isOffline}
        label={LEAD_TIME}
        onChange={(leadHours) => save({ ...prefs, leadHours })}
        options={leadTimes}
        value={prefs.leadHours}
      />
      <InlineRefusal error={error} />
      <AppText tone="quiet" variant="caption">
        Calls for help, trades and schedule changes always reach you.
      </AppText>
    </Card>
  );
}
