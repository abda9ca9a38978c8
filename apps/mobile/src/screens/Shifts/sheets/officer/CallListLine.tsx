import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button, Pill } from '@/components/atoms';
import { IconLine } from '@/components/molecules';
import { CallRow } from '@/components/organisms';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { CallListEntry, OnHomeShift } from '@/utils/spots/callList';
import { countOf } from '@rigseat/domain';

import { NobodyToAlert } from './NobodyToAlert';

type Props = { entry: CallListEntry; onMove: (person: OnHomeShift) => void };

export function CallListLine({ entry, onMove }: Props): ReactNode {
  const isOffline = useIsOffline();

  switch (entry.kind) {
    case 'homeHeading':
      return <IconLine icon={House} text="On a Home Shift: call or move" />;
    case 'onHomeShift':
      return (
        <CallRow person={entry} subtitle="Not alerted">
          <Button
            accessibilityHint={entry.displayName}
            disabled={isOffline}
            label="Move"
            onPress={() => onMove(entry)}
            variant="outlined"
          />
        </CallRow>
      );
    case 'count':
      return entry.count === 0 ? (
        <NobodyToAlert />
      ) : (
        <IconLine
          icon={Users}
          text={`${countOf(entry.count, 'qualified member')} ${entry.wasJustSent ? 'to call' : 'will be alerted'}`}
        />
      );
    case 'recipient':
      return (
        <CallRow person={entry} subtitle={`${Math.round(entry.recentHours)} h in 30 days`}>
          {entry.saidCant && <Pill label="Can't" tone="warning" />}
          {entry.isAway && !entry.saidCant && <Pill label="Away" tone="quiet" />}
        </CallRow>
      );
  }
}
