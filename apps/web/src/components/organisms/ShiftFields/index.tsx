import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SwitchField, TextField } from '@/components/molecules';
import type { TemplateBody } from '@rigseat/domain/admin';

import { HoursFields } from './HoursFields';
import { SpotRows } from './SpotRows';

export const BLANK_SHIFT: TemplateBody = {
  name: '',
  startTime: '07:00',
  lengthMinutes: 24 * 60,
  isHomeShift: false,
  spots: [{ label: '', requiredQuals: [], required: true }],
};

/** What the forms of a template and of a shift have in common. `children` follow the name. */
export function ShiftFields({
  isKindFixed,
  children,
}: {
  isKindFixed?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { control, getValues, setValue } = useFormContext<TemplateBody>();

  // A Home Shift's spots start as optional, and a station shift's as required.
  function chooseKind(isHomeShift: boolean): void {
    setValue('isHomeShift', isHomeShift, { shouldDirty: true });
    for (const index of getValues('spots').keys())
      setValue(`spots.${index}.required`, !isHomeShift);
  }

  return (
    <>
      <TextField
        control={control}
        data-autofocus
        label="Name"
        name="name"
        placeholder="Day, Night, Engine 1…"
      />
      {children}
      <HoursFields />
      {!isKindFixed && (
        <SwitchField
          control={control}
          description="On call from home. Its hours are counted apart."
          label="Home Shift"
          name="isHomeShift"
          onChange={({ target }) => chooseKind(target.checked)}
        />
      )}
      <SpotRows />
    </>
  );
}
