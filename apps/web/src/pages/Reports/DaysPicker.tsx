import { NativeSelect, TextInput } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

import { reportFilterSchema } from '@rigseat/domain/admin';

import type { Days, Periods } from './periods';
import classes from './styles.module.css';

type Props = { days: Days; periods: Periods; onChange: (days: Days) => void };

const OTHER = { value: '', label: 'Other days', disabled: true };
const FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

export function DaysPicker({ days, periods, onChange }: Props): ReactNode {
  // Dates are half typed or out of order on their way to a new range. Those stay in the fields.
  const [shown, setShown] = useState(days);
  useDidUpdate(() => setShown(days), [days.from, days.to]);
  const faults = reportFilterSchema.safeParse(shown).error?.issues ?? [];

  function choose(next: Days): void {
    setShown(next);
    if (reportFilterSchema.safeParse(next).success) onChange(next);
  }

  return (
    <>
      <NativeSelect
        className={classes.period}
        data={[...periods.map(({ label }) => label), OTHER]}
        label="Period"
        onChange={({ target }) => choose(periods[target.selectedIndex]?.days ?? shown)}
        value={periods.find((period) => isSame(period.days, shown))?.label ?? OTHER.value}
      />
      {FIELDS.map(({ name, label }) => (
        <TextInput
          className={classes.day}
          error={faults.find(({ path }) => path[0] === name)?.message}
          key={name}
          label={label}
          max="2099-12-31"
          min="2000-01-01"
          onChange={({ target }) => choose({ ...shown, [name]: target.value })}
          type="date"
          value={shown[name]}
        />
      ))}
    </>
  );
}

function isSame(a: Days, b: Days): boolean {
  return a.from === b.from && a.to === b.to;
}
