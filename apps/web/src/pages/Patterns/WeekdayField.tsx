import { Checkbox, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { WEEKDAYS } from '@rigseat/domain';
import type { PatternBody } from '@rigseat/domain/admin';

export function WeekdayField(): ReactNode {
  const { field, fieldState } = useController<PatternBody, 'repeat.weekdays'>({
    name: 'repeat.weekdays',
  });

  return (
    <Checkbox.Group
      error={fieldState.error?.message}
      label="On"
      onChange={(days) => field.onChange(days.map(Number))}
      value={field.value.map(String)}
    >
      <Group gap="md" mt={4}>
        {WEEKDAYS.map(({ number, name }) => (
          <Checkbox key={name} label={name} value={String(number)} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}
