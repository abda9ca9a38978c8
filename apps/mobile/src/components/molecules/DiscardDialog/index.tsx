import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../ConfirmDialog';

type Props = { onDiscard: () => void; onKeep: () => void };

/** Asks before the text typed in a sheet is lost. */
export function DiscardDialog({ onDiscard, onKeep }: Props): ReactNode {
  // The keyboard could hide the answers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ConfirmDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      message="It has not been sent."
      onCancel={onKeep}
      onConfirm={onDiscard}
      title="Discard what you typed?"
    />
  );
}
