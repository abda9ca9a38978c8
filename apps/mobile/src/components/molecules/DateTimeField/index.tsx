import type { ReactNode } from 'react';

import { Column, FieldError, Row } from '@/components/atoms';
import { fromWallClock, type Instant, toWallClock } from '@rigseat/domain';

import { PickerField } from '../PickerField';

type Props = {
  /** "End" gives the fields "End date" and "End time". */
  label: string;
  value: Instant;
  zone: string;
  onChange: (value: Instant) => void;
  error?: string;
};

/** The two are picked apart, because a joint picker would join them in the phone's own zone. */
export function DateTimeField({ label, value, zone, onChange, error }: Props): ReactNode {
  const { date, time } = toWallClock(value, zone);

  return (
    <Column gap="xs">
      <Row wrap>
        <PickerField
          hasError={error !== undefined}
          label={`${label} date`}
          mode="date"
          onChange={(picked) => onChange(fromWallClock(picked, time, zone))}
          value={date}
        />
        <PickerField
          hasError={error !== undefined}
          label={`${label} time`}
          mode="time"
          onChange={(picked) => onChange(fromWallClock(date, picked, zone))}
          value={time}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
