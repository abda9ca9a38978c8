import { MultiSelect, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { SwitchField, TextField } from '@/components/molecules';
import type { FullPattern } from '@/hooks/patterns/usePatterns';
import { describeRepeat } from '@/utils/describeRepeat';
import { patternName } from '@/utils/patternName';
import { LIMITS } from '@rigseat/domain';
import type { PublishBody } from '@rigseat/domain/admin';

export function PublishFields({ patterns }: { patterns: FullPattern[] }): ReactNode {
  const { control } = useFormContext<PublishBody>();
  const { value: chosenIds, onChange } = useController({ control, name: 'patternIds' }).field;

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField control={control} label="First day" name="from" type="date" />
        <TextField
          control={control}
          description={`Up to ${LIMITS.publishDays} days at once`}
          label="Last day"
          name="to"
          type="date"
        />
      </SimpleGrid>
      <MultiSelect
        data={patterns.map((pattern) => ({
          value: pattern.id,
          label: `${patternName(pattern)} (${describeRepeat(pattern.repeat)})`,
        }))}
        label="Patterns"
        onChange={(ids) => onChange(ids.length > 0 ? ids : undefined)}
        placeholder={chosenIds ? undefined : 'All patterns'}
        searchable
        value={chosenIds ?? []}
      />
      <SwitchField
        control={control}
        description="For a new crew member or a renewed certification. It also puts back a member who withdrew, but not one who was marked out."
        label="Put crews on open spots of shifts published before"
        name="fillOpenSpots"
      />
      <SwitchField
        control={control}
        description="For when you cancelled shifts in order to publish them afresh."
        label="Replace shifts that were cancelled"
        name="replaceCancelled"
      />
    </>
  );
}
