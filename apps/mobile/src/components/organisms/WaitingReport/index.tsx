import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Button, Card, IconAvatar } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useStoreDispatch } from '@/store';
import { type Draft, draftSaved } from '@/store/slices/drafts';
import type { ReportBody } from '@rigseat/domain';

import { ReportCard } from '../ReportCard';

type Props = { draft: Draft; report: ReportBody; onDone: () => void };

/** A report that was submitted and has not reached the server yet. */
export function WaitingReport({ draft, report, onDone }: Props): ReactNode {
  const dispatch = useStoreDispatch();
  const isOffline = useIsOffline();

  return (
    <>
      <Card>
        <ListRow
          leading={<IconAvatar icon={CloudUpload} tone={isOffline ? 'warning' : 'accent'} />}
          subtitle="Your report goes out by itself. To be sure, open Rigseat once you have a signal."
          title={isOffline ? 'Waiting for a connection' : 'Sending…'}
        />
      </Card>
      <ReportCard report={report} zone={draft.timezone} />
      {isOffline && (
        <>
          <Button label="Done" onPress={onDone} />
          <Button
            label="Edit report"
            onPress={() => dispatch(draftSaved({ ...draft, submitted: null }))}
            variant="text"
          />
        </>
      )}
    </>
  );
}
