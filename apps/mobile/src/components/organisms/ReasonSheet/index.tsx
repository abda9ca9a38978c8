import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { BottomSheet, FormField, WriteButton, type WriteState } from '@/components/molecules';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { messageSchema, reasonSchema } from '@rigseat/domain';

const withReason = z.object({ reason: reasonSchema });
const withOptionalReason = z.object({ reason: messageSchema });

type Props = {
  title: string;
  /** What is about to happen. */
  children: ReactNode;
  needsReason?: boolean;
  /** Who will read the reason. */
  hint?: string;
  confirmLabel: string;
  destructive?: boolean;
  disabled?: boolean;
  write: WriteState;
  onConfirm: (reason: string) => void;
  onClose: () => void;
};

/** Asks an officer to confirm a change to someone's shift, and why they make it. */
export function ReasonSheet({
  title,
  children,
  needsReason,
  hint = 'The member is told, and the history keeps it.',
  confirmLabel,
  destructive,
  disabled,
  write,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(needsReason ? withReason : withOptionalReason),
    defaultValues: { reason: '' },
  });
  const discard = useDiscardQuestion(formState.isDirty);

  const confirm = handleSubmit(({ reason }) => {
    // The keyboard could hide a field that the server refuses.
    Keyboard.dismiss();
    onConfirm(reason);
  });

  return (
    <>
      <BottomSheet
        footer={
          <WriteButton
            disabled={disabled}
            label={confirmLabel}
            onPress={confirm}
            variant={destructive ? 'danger' : 'filled'}
            write={write}
          />
        }
        onClose={() => discard.askBefore(onClose)}
        title={title}
      >
        {children}
        <FormField
          control={control}
          hint={hint}
          label={needsReason ? 'Reason' : 'Reason (optional)'}
          name="reason"
          returnKeyType="done"
        />
      </BottomSheet>
      {discard.dialog}
    </>
  );
}
