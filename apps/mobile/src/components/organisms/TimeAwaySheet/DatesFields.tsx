import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Column, FieldError, Row } from '@/components/atoms';
import { PickerField } from '@/components/molecules';
import type { TimeAwayBody } from '@rigseat/domain';

type Props = { control: Control<TimeAwayBody> };

export function DatesFields({ control }: Props): ReactNode {
  const { field: firstDay, fieldState: first } = useController({ control, name: 'firstDay' });
  const { field: lastDay, fieldState: last } = useController({ control, name: 'lastDay' });

  function moveFirstDay(date: string): void {
    firstDay.onChange(date);
    lastDay.onChange(date > lastDay.value ? date : lastDay.value);
  }

  return (
    <Column gap="xs">
      <Row wrap>
        <PickerField
          hasError={first.invalid}
          label="First day"
          mode="date"
          onChange={moveFirstDay}
          value={firstDay.value}
        />
        <PickerField
          hasError={last.invalid}
          label="Last day"
          mode="date"
          onChange={lastDay.onChange}
          value={lastDay.value}
        />
      </Row>
      <FieldError message={(first.error ?? last.error)?.message} />
    </Column>
  );
}
