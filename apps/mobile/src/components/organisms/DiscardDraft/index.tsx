import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText, Button, Row } from '@/components/atoms';
import { ConfirmDialog } from '@/components/molecules';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { type Draft, draftDiscarded } from '@/store/slices/drafts';

type Props = { draft: Draft };

export function DiscardDraft({ draft }: Props): ReactNode {
  const dispatch = useStoreDispatch();
  const isOnDisk = useStoreSelector((state) => state.drafts.isOnDisk);
  const [isAsking, setIsAsking] = useState(false);

  function ask(): void {
    Keyboard.dismiss();
    setIsAsking(true);
  }

  return (
    <Row spread wrap>
      <AppText tone="quiet" variant="caption">
        {isOnDisk ? 'Draft saved on this phone' : 'Draft not saved'}
      </AppText>
      <Button label="Discard" onPress={ask} variant="text" />
      {isAsking && (
        <ConfirmDialog
          cancelLabel="Keep it"
          confirmLabel="Yes, discard"
          destructive
          message="What you typed is deleted from this phone."
          onCancel={() => setIsAsking(false)}
          onConfirm={() => dispatch(draftDiscarded(draft))}
          title="Discard this draft?"
        />
      )}
    </Row>
  );
}
