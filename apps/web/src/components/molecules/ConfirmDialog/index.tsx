import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import type { Write } from '@/hooks/useWrite';

import { Dialog } from '../Dialog';
import { InlineRefusal } from '../InlineRefusal';

type Props<Input, Answer> = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  disabled?: boolean;
  write: Write<Input, Answer>;
  input: NoInfer<Input>;
  onClose: () => void;
  /** Takes the place of `onClose` once the write has succeeded. */
  onDone?: (answer: Answer) => void;
  children: ReactNode;
};

export function ConfirmDialog<Input, Answer>({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'danger',
  disabled,
  write,
  input,
  onClose,
  onDone = onClose,
  children,
}: Props<Input, Answer>): ReactNode {
  function cancel(): void {
    write.reset();
    onClose();
  }

  return (
    <Dialog onClose={cancel} title={title}>
      <Stack>
        {children}
        <InlineRefusal error={write.error} />
        <Group gap="sm" justify="flex-end" mt="xs">
          <Button data-autofocus onClick={cancel} variant="default">
            {cancelLabel}
          </Button>
          <Button
            color={tone}
            disabled={disabled}
            loading={write.isPending}
            onClick={() => write.mutate(input, { onSuccess: (answer) => onDone(answer) })}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
