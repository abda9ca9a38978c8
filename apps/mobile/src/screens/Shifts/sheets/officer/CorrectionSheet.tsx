import { type ReactNode, useState } from 'react';

import { DateTimeField, SpotHeading, SwitchRow } from '@/components/molecules';
import { ReasonSheet } from '@/components/organisms';
import { useDepartment } from '@/context/DepartmentContext';
import { Refused } from '@/data/errors';
import { useCorrectTimes } from '@/hooks/staffing/useCorrectTimes';
import { useServerClock } from '@/hooks/time/useServerClock';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { earlierOf } from '@rigseat/domain';

import type { SheetProps } from '../types';

export function CorrectionSheet({ spot, onClose }: SheetProps<FilledSpot>): ReactNode {
  const { timezone } = useDepartment();
  const readClock = useServerClock();
  const correction = useCorrectTimes();
  const [clockInAt, setClockInAt] = useState(
    () => spot.clockedInAt ?? earlierOf(spot.start, readClock()),
  );
  const [endAt, setEndAt] = useState(spot.endedAt);

  // The history names only what was changed.
  const changes = {
    clockInAt: clockInAt === spot.clockedInAt ? undefined : clockInAt,
    endAt: endAt === spot.endedAt ? undefined : endAt,
  };
  const faults = correction.error instanceof Refused ? correction.error.fields : {};
  const isShownAtField = 'clockInAt' in faults || 'endAt' in faults;

  return (
    <ReasonSheet
      confirmLabel="Save correction"
      disabled={!changes.clockInAt && !changes.endAt}
      needsReason
      onClose={onClose}
      onConfirm={(reason) => correction.run({ spotId: spot.id, ...changes, reason }, onClose)}
      title="Correct times"
      write={isShownAtField ? { ...correction, error: null } : correction}
    >
      <SpotHeading spot={spot} />
      <DateTimeField
        error={faults.clockInAt}
        label="Clock-in"
        onChange={setClockInAt}
        value={clockInAt}
        zone={timezone}
      />
      {!spot.endedAt && (
        <SwitchRow
          label="Add an end time"
          onChange={(isOn) => setEndAt(isOn ? spot.end : undefined)}
          value={endAt !== undefined}
        />
      )}
      {endAt !== undefined && (
        <DateTimeField
          error={faults.endAt}
          label="End"
          onChange={setEndAt}
          value={endAt}
          zone={timezone}
        />
      )}
    </ReasonSheet>
  );
}
