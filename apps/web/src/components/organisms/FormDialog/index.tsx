import { Button, Group, type ModalProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Dialog } from '@/components/molecules';
import { confirmDiscard } from '@/utils/confirmDiscard';

import { Form, type FormProps } from '../Form';

type Props<Values extends FieldValues, Body, Answer> = FormProps<Values, Body, Answer> & {
  title: string;
  submitLabel: string;
  size?: ModalProps['size'];
  onClose: () => void;
};

/** A form in a dialog. Once saved it calls `onDone`, or `onClose` where there is none. */
export function FormDialog<Values extends FieldValues, Body, Answer>({
  title,
  submitLabel,
  size,
  form,
  write,
  onClose,
  onDone = onClose,
  children,
}: Props<Values, Body, Answer>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });

  function dismiss(): void {
    if (!isDirty || confirmDiscard()) onClose();
  }

  const actions = (
    <Group gap="sm" justify="flex-end" mt="xs">
      <Button onClick={onClose} variant="default">
        Cancel
      </Button>
      <Button loading={write.isPending} type="submit">
        {submitLabel}
      </Button>
    </Group>
  );

  return (
    <Dialog onClose={dismiss} size={size} title={title}>
      <Form actions={actions} form={form} onDone={onDone} write={write}>
        {children}
      </Form>
    </Dialog>
  );
}
