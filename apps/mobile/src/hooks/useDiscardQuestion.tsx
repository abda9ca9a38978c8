import { type ReactNode, useEffect, useState } from 'react';

import { DiscardDialog } from '@/components/molecules';
import { useStoreDispatch } from '@/store';
import { sheetTextGone, sheetTextTyped } from '@/store/slices/notifications';

type DiscardQuestion = {
  /** Leaves at once when nothing would be lost, and otherwise asks first. */
  askBefore: (leave: () => void) => void;
  dialog: ReactNode;
};

/** Guards a sheet's typed text. While there is any, a tapped notification asks too. */
export function useDiscardQuestion(hasTyped: boolean): DiscardQuestion {
  const dispatch = useStoreDispatch();
  const [asked, setAsked] = useState<{ leave: () => void } | null>(null);

  useEffect(() => {
    if (!hasTyped) return;
    dispatch(sheetTextTyped());
    return () => void dispatch(sheetTextGone());
  }, [dispatch, hasTyped]);

  function askBefore(leave: () => void): void {
    if (hasTyped) setAsked({ leave });
    else leave();
  }

  const dialog = asked && <DiscardDialog onDiscard={asked.leave} onKeep={() => setAsked(null)} />;
  return { askBefore, dialog };
}
