import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> & PasswordInputProps;

function RevealIcon({ reveal }: { reveal: boolean }): ReactNode {
  return reveal ? <EyeOff /> : <Eye />;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Props<Values>): ReactNode {
  return (
    <PasswordInput
      {...useField({ control, name })}
      {...input}
      visibilityToggleButtonProps={{
        'aria-label': 'Show what is typed',
        color: 'quiet',
        tabIndex: 0,
      }}
      visibilityToggleIcon={RevealIcon}
    />
  );
}
