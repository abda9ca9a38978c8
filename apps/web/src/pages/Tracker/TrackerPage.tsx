import { KeyRound, Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { DialogButton, EmptyState, NameCell } from '@/components/molecules';
import { type Column, PagedTable } from '@/components/organisms';
import { Page, QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useTrackerKeys } from '@/hooks/tracker/useTrackerKeys';
import { formatDate, type Instant, localDate } from '@rigseat/domain';
import type { TrackerKey } from '@rigseat/domain/admin';

import { CreateKeyDialog, RevokeKeyDialog } from './KeyDialogs';

function columnsFor(zone: string): Column<TrackerKey>[] {
  const dayOf = (instant: Instant) => formatDate(localDate(instant, zone), 'withYear');
  return [
    {
      heading: 'Key',
      cell: ({ name, lastUsedAt }) => (
        <NameCell
          detail={lastUsedAt ? `Last used ${dayOf(lastUsedAt)}` : 'Not used yet'}
          icon={KeyRound}
          name={name}
        />
      ),
    },
    { heading: 'Created', visibleFrom: 'xs', cell: ({ createdAt }) => dayOf(createdAt) },
  ];
}

function revokeButton(trackerKey: TrackerKey): ReactNode {
  return (
    <DialogButton
      color="danger"
      dialog={(close) => <RevokeKeyDialog onClose={close} trackerKey={trackerKey} />}
      variant="subtle"
    >
      Revoke
    </DialogButton>
  );
}

export function TrackerPage(): ReactNode {
  const { timezone } = useSession().department;
  const keys = useTrackerKeys();
  const empty = (
    <EmptyState
      description="Without a tracker, type expiry dates on the roster or import them. With one, create a key and paste it into the tracker."
      icon={KeyRound}
      title="No tracker is connected"
    />
  );

  return (
    <Page
      actions={
        <DialogButton dialog={(close) => <CreateKeyDialog onClose={close} />} icon={Plus}>
          Create key
        </DialogButton>
      }
      description="With a key, the tracker keeps expiry dates up to date. What it supplies cannot be changed here."
      narrow
      title="Certification tracker"
    >
      <QueryView empty={empty} query={keys}>
        {(rows) => (
          <PagedTable
            columns={columnsFor(timezone)}
            label="Keys"
            rowActions={revokeButton}
            rowKey={({ id }) => id}
            rows={rows}
          />
        )}
      </QueryView>
    </Page>
  );
}
