import { NativeSelect, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './styles.module.css';

type Choice<Value> = {
  label: string;
  detail?: string;
  /** Null until the admin chooses. */
  value: Value | null;
  onChange: (value: Value) => void;
};

type Props<Value> = { choices: Choice<Value>[]; options: { value: Value; label: string }[] };

// A column of names taken for ranks would otherwise draw thousands.
const MOST_SHOWN = 200;

export function ChoiceList<Value extends string>({ choices, options }: Props<Value>): ReactNode {
  return (
    <Stack gap="xs">
      {choices.slice(0, MOST_SHOWN).map(({ label, detail, value, onChange }, index) => (
        <div className={classes.choice} key={index}>
          <div>
            <Text fw={500} lineClamp={3}>
              {label}
            </Text>
            <Text c="quiet" size="sm" truncate>
              {detail}
            </Text>
          </div>
          <NativeSelect
            aria-label={label}
            data={value ? options : [{ value: '', label: 'Choose…', disabled: true }, ...options]}
            error={value === null}
            onChange={(event) => onChange(event.currentTarget.value as Value)}
            value={value ?? ''}
          />
        </div>
      ))}
      {choices.length > MOST_SHOWN && <Text c="quiet">and {choices.length - MOST_SHOWN} more</Text>}
    </Stack>
  );
}
