import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NumberField, SwitchField } from '@/components/molecules';

import classes from './styles.module.css';

const wording = { label: classes.label, description: classes.description };

export function NumberSetting<Values extends FieldValues>(
  props: ComponentProps<typeof NumberField<Values>>,
): ReactNode {
  return (
    <NumberField
      {...props}
      className={classes.row}
      classNames={{ ...wording, root: classes.numberRow, wrapper: classes.number }}
      inputWrapperOrder={['label', 'description', 'input', 'error']}
    />
  );
}

export function SwitchSetting<Values extends FieldValues>(
  props: ComponentProps<typeof SwitchField<Values>>,
): ReactNode {
  return (
    <SwitchField
      {...props}
      className={classes.row}
      classNames={{ ...wording, body: classes.switchRow }}
      labelPosition="left"
    />
  );
}
