import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/atoms';

import { InlineRefusal } from '../InlineRefusal';
import { OfflineNote } from '../OfflineNote';

export type WriteState = { isBusy: boolean; isOffline: boolean; error: Error | null };

type Props = ComponentProps<typeof Button> & { write: WriteState };

/** The main button of a sheet or dialog, under whatever the server last refused. */
export function WriteButton({ write, disabled, ...button }: Props): ReactNode {
  return (
    <>
      {write.error ? <InlineRefusal error={write.error} /> : <OfflineNote />}
      <Button busy={write.isBusy} disabled={disabled || write.isOffline} {...button} />
    </>
  );
}
