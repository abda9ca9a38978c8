import type { ReactNode } from 'react';

import { AppText, Card } from '@/components/atoms';
import { InlineRefusal, SegmentedControl } from '@/components/molecules';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { usePrefsEditor } from '@/hooks/settings/usePrefs';
import { countOf, type Prefs, prefsSchema } from '@rigseat/domain';

import { ChannelTable } from './ChannelTable';
import { PushOffNotice } from './PushOffNotice';

type Props = { saved: Prefs };

const LEAD_TIME = 'Remind me before a shift';

const leadTimes = [...prefsSchema.shape.leadHours.values].map((hours) => ({
  value: hours,
  label: countOf(hours, 'hour'),
}));

export function AlertPrefsCard({ saved }: Props): ReactNode {
  const isOffline = useIsOffline();
  const { prefs, change, error } = usePrefsEditor(saved);
  const { permission, ask, openSystemSettings } = useNotificationPermission();
  const isPushOff = permission === 'refused' || permission === 'notAsked';

  return (
    <Card gap="sm">
      {isPushOff && (
        <PushOffNotice onTurnOn={permission === 'refused' ? openSystemSettings : ask} />
      )}
      <ChannelTable isPushOff={isPushOff} onChange={change} prefs={prefs} />
      <AppText tone="quiet" variant="caption">
        {LEAD_TIME}
      </AppText>
      <SegmentedControl
        disabled={isOffline}
        label={LEAD_TIME}
        onChange={(leadHours) => change({ leadHours })}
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
