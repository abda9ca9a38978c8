import { zodResolver } from '@hookform/resolvers/zod';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/molecules';
import { BLANK_SHIFT, FormDialog, ShiftFields } from '@/components/organisms';
import { useRemoveTemplate, useSaveTemplate } from '@/hooks/templates/useTemplates';
import { type Template, type TemplateBody, templateBodySchema } from '@rigseat/domain/admin';

type Props = { id?: string; values?: TemplateBody; onClose: () => void };

/** Without an id it adds a template, which starts from `values`. */
export function TemplateDialog({ id, values = BLANK_SHIFT, onClose }: Props): ReactNode {
  const save = useSaveTemplate(id);
  const form = useForm({ resolver: zodResolver(templateBodySchema), defaultValues: values });

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      size="48rem"
      submitLabel="Save"
      title={id ? 'Edit template' : 'Add a template'}
      write={save}
    >
      {id && (
        <Text c="quiet" size="sm">
          This changes shifts that you publish from now on. To change published ones, edit one of
          them on the schedule and choose “This and later shifts”.
        </Text>
      )}
      <ShiftFields />
    </FormDialog>
  );
}

export function RemoveTemplateDialog({
  template,
  onClose,
}: {
  template: Template;
  onClose: () => void;
}): ReactNode {
  const remove = useRemoveTemplate();
  return (
    <ConfirmDialog
      confirmLabel="Delete"
      input={template.id}
      onClose={onClose}
      title={`Delete ${template.name}?`}
      write={remove}
    >
      Every pattern that uses it is deleted too, with its crews. Published shifts stay on the
      schedule.
    </ConfirmDialog>
  );
}
