import { Pencil, Plus, Trash2, Warehouse } from 'lucide-react';
import type { ReactNode } from 'react';

import { DialogButton, EmptyState, NameCell, RowActions } from '@/components/molecules';
import { type Column, PagedTable } from '@/components/organisms';
import { Page, QueryView } from '@/components/templates';
import { useStations } from '@/hooks/stations/useStations';
import type { Station } from '@rigseat/domain';

import { RemoveStationDialog, StationDialog } from './StationDialogs';

const columns: Column<Station>[] = [
  { heading: 'Station', cell: ({ name }) => <NameCell icon={Warehouse} name={name} /> },
];

function actionsFor(station: Station): ReactNode {
  return (
    <RowActions
      actions={[
        {
          label: 'Rename',
          icon: Pencil,
          dialog: (close) => <StationDialog onClose={close} station={station} />,
        },
        {
          label: 'Remove',
          icon: Trash2,
          tone: 'danger',
          dialog: (close) => <RemoveStationDialog onClose={close} station={station} />,
        },
      ]}
      subject={station.name}
    />
  );
}

export function StationsPage(): ReactNode {
  const stations = useStations();

  return (
    <Page
      actions={
        <DialogButton dialog={(close) => <StationDialog onClose={close} />} icon={Plus}>
          Add station
        </DialogButton>
      }
      description="Where your crews report for duty."
      narrow
      title="Stations"
    >
      <QueryView
        empty={
          <EmptyState
            description="Add each one by the name that your crew calls it, even if you have only one."
            icon={Warehouse}
            title="No stations yet"
          />
        }
        query={stations}
      >
        {(rows) => (
          <PagedTable
            columns={columns}
            label="Stations"
            rowActions={actionsFor}
            rowKey={({ id }) => id}
            rows={rows}
          />
        )}
      </QueryView>
    </Page>
  );
}
