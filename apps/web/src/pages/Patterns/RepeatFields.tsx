import { Select, SimpleGrid } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { NumberField, TextField } from '@/components/molecules';
import { presetNameOf } from '@/utils/describeRepeat';
import {
  type PatternBody,
  type Repeat,
  repeatSchema,
  ROTATION_PRESETS,
  suggestOffsets,
} from '@rigseat/domain/admin';

import { newCrew } from './crews';
import { WeekdayField } from './WeekdayField';

export const EVERY_DAY: Repeat = { kind: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7], everyWeeks: 1 };

const WEEKLY = 'By weekday';
const CUSTOM = 'Custom cycle';
const choices = [
  WEEKLY,
  { group: 'Rotations', items: [...ROTATION_PRESETS.map(({ name }) => name), CUSTOM] },
];

function choiceFor(repeat: Repeat): string {
  return repeat.kind === 'weekly' ? WEEKLY : (presetNameOf(repeat.cycle) ?? CUSTOM);
}

export function RepeatFields(): ReactNode {
  const { control, getValues, setValue } = useFormContext<PatternBody>();
  const [choice, setChoice] = useState<string | null>(() => choiceFor(getValues('repeat')));
  const isWeekly = choice === WEEKLY;

  function choose(name: string | null): void {
    const { repeat, crews } = getValues();
    setChoice(name);

    if (name === WEEKLY) {
      setValue('repeat', EVERY_DAY, { shouldDirty: true });
      setValue(
        'crews',
        crews.filter(({ seats }) => seats.length > 0),
      );
    } else if (name !== CUSTOM || repeat.kind === 'weekly') {
      const { cycle } =
        ROTATION_PRESETS.find((preset) => preset.name === name) ?? ROTATION_PRESETS[0];
      setValue('repeat', { kind: 'rotation', cycle }, { shouldDirty: true });
      shareOut(cycle);
    }
  }

  function shareOut(cycle: string): void {
    const crews = getValues('crews');
    const spaced = suggestOffsets(cycle).map((offsetDays, index) => ({
      ...(crews[index] ?? newCrew(index)),
      offsetDays,
    }));
    setValue('crews', spaced);
  }

  // Once a crew has members, only the admin adds, removes or moves one.
  function followCycle(cycle: string): void {
    const hasMembers = getValues('crews').some(({ seats }) => seats.length > 0);
    if (!hasMembers && repeatSchema.safeParse({ kind: 'rotation', cycle }).success) shareOut(cycle);
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Select
          allowDeselect={false}
          data={choices}
          label="Repeats"
          maxDropdownHeight={340}
          onChange={choose}
          value={choice}
        />
        <TextField
          control={control}
          description={
            isWeekly
              ? 'Weeks are counted from this day.'
              : 'A day when the first crew starts its cycle. It may be in the past.'
          }
          label="First day"
          name="anchorDate"
          type="date"
        />
      </SimpleGrid>
      {isWeekly && <WeekdayField />}
      {isWeekly && (
        <NumberField
          control={control}
          description="2 is every other week."
          label="Every"
          maw="14rem"
          name="repeat.everyWeeks"
          unit="weeks"
        />
      )}
      {choice === CUSTOM && (
        <TextField
          control={control}
          description="One crew's days: 1 for each day on and 0 for each day off."
          inputMode="numeric"
          label="Cycle"
          name="repeat.cycle"
          onInput={({ currentTarget }) => followCycle(currentTarget.value)}
        />
      )}
    </>
  );
}
