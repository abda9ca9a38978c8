import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/molecules';

type DiscardQuestion = {
  /** Leaves at once when nothing would be lost, and otherwise asks first. */
  askBefore: (leave: () => void) => void;
  dialog: ReactNode;
};

export function useDiscardQuestion(hasTyped: boolean): DiscardQuestion {
  const [asked, setAsked] = useState<{ leave: () => void } | null>(null);

  function askBefore(leave: () => void): void {
    if (!hasTyped) return leave();
    Keyboard.dismiss();
    setAsked({ leave });
  }

  const dialog = asked && (
    <ConfirmDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      message="It has not been sent."
      onCancel={() => setAsked(null)}
      onConfirm={asked.leave}
      title="Discard what you typed?"
    />
  );
  return { askBefore, dialog };
}
