import { Button, Group, Select } from '@mantine/core';
import { ChevronLeft, ChevronRight, Plus, Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { IconButton } from '@/components/atoms';
import { DialogButton } from '@/components/molecules';
import { Page } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useStations } from '@/hooks/stations/useStations';

import { AddShiftDialog } from './ShiftDialogs';
import { useStationFilter } from './useStationFilter';

type Props = {
  title: string;
  unit: 'month' | 'day';
  /** The months or dates that the arrows and Today lead to. */
  steps: { previous: string; today: string; next: string };
  newShiftDate: string;
  controls: ReactNode;
  children: ReactNode;
};

/** What the month and the day have in common. */
export function ScheduleFrame({
  title,
  unit,
  steps,
  newShiftDate,
  controls,
  children,
}: Props): ReactNode {
  const { department, isAdmin } = useSession();
  const { data: stations = [] } = useStations();
  const { station, chooseStation } = useStationFilter();
  const { search } = useLocation();
  const navigate = useNavigate();

  function goTo(monthOrDate: string): void {
    void navigate({ pathname: `/schedule/${monthOrDate}`, search });
  }

  const actions = (
    <>
      <Button leftSection={<Printer />} onClick={() => window.print()} variant="default">
        Print
      </Button>
      {isAdmin && (
        <DialogButton
          dialog={(close) => (
            <AddShiftDialog
              date={newShiftDate}
              onClose={close}
              station={station ?? stations[0]?.name ?? ''}
            />
          )}
          icon={Plus}
        >
          Add shift
        </DialogButton>
      )}
    </>
  );

  return (
    <Page
      actions={actions}
      description={station ? `${department.name} · ${station}` : department.name}
      title={title}
    >
      <Group className="screen-only" gap="sm">
        <Group gap={0}>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${unit}`}
            onClick={() => goTo(steps.previous)}
          />
          <Button onClick={() => goTo(steps.today)} px="sm" variant="subtle">
            Today
          </Button>
          <IconButton icon={ChevronRight} label={`Next ${unit}`} onClick={() => goTo(steps.next)} />
        </Group>
        {(stations.length > 1 || station) && (
          <Select
            allowDeselect={false}
            aria-label="Station to show"
            data={[{ value: '', label: 'All stations' }, ...stations.map(({ name }) => name)]}
            flex="1 1 8rem"
            maw="14rem"
            onChange={chooseStation}
            value={station ?? ''}
          />
        )}
        <Group ml={{ sm: 'auto' }}>{controls}</Group>
      </Group>
      {children}
    </Page>
  );
}
