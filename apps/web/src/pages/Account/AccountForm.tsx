import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Form, type FormProps } from '@/components/organisms';

export function AccountForm<Values extends FieldValues, Body, Answer>({
  submitLabel,
  ...form
}: FormProps<Values, Body, Answer> & { submitLabel: string }): ReactNode {
  const submit = (
    <Button loading={form.write.isPending} type="submit">
      {submitLabel}
    </Button>
  );
  return <Form {...form} actions={submit} />;
}
