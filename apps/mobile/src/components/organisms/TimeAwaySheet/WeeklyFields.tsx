import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FieldError, Row } from '@/components/atoms';
import { PickerField } from '@/components/molecules';
import type { TimeAwayBody } from '@rigseat/domain';

import { WeekdayPicker } from './WeekdayPicker';

type Props = { control: Control<TimeAwayBody> };

export function WeeklyFields({ control }: Props): ReactNode {
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  const { field: start } = useController({ control, name: 'startTime' });
  const { field: end } = useController({ control, name: 'endTime' });

  return (
    <>
      <WeekdayPicker onChange={weekdays.onChange} value={weekdays.value} />
      <FieldError message={fieldState.error?.message} />
      <Row wrap>
        <PickerField label="From" mode="time" onChange={start.onChange} value={start.value} />
        <PickerField label="Until" mode="time" onChange={end.onChange} value={end.value} />
      </Row>
    </>
  );
}
