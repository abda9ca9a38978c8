import { NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useField } from '@/hooks/useField';
import { describeWallHours } from '@/utils/describeWallHours';
import { type TemplateBody, templateBodySchema } from '@rigseat/domain/admin';

const hoursSchema = templateBodySchema.pick({ startTime: true, lengthMinutes: true });

/** "7", "700", "0700" and "7:00" all mean 07:00. */
function tidyTime(typed: string): string {
  const [, hour, minute = '00'] = /^(\d\d?):?(\d\d)?$/.exec(typed.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : typed;
}

// The browser's own time field would show AM and PM.
export function HoursFields(): ReactNode {
  const { control } = useFormContext<TemplateBody>();
  const [startTime, lengthMinutes] = useWatch({ control, name: ['startTime', 'lengthMinutes'] });
  const start = useField({ control, name: 'startTime' });
  const { value, ...length } = useField({ control, name: 'lengthMinutes' });
  const hours = hoursSchema.safeParse({ startTime, lengthMinutes }).data;
  const tidyStart = (): void => start.onChange(tidyTime(startTime));

  return (
    <SimpleGrid cols={2}>
      <TextInput
        {...start}
        description="24-hour time"
        inputMode="numeric"
        label="Starts at"
        onBlur={tidyStart}
        onKeyDown={({ key }) => key === 'Enter' && tidyStart()}
        value={startTime}
      />
      <NumberInput
        {...length}
        allowNegative={false}
        decimalScale={2}
        defaultValue={lengthMinutes / 60}
        description={hours && describeWallHours(hours)}
        hideControls
        label="Length in hours"
        onChange={(typed) => length.onChange(Math.round(Number(typed) * 60))}
      />
    </SimpleGrid>
  );
}
