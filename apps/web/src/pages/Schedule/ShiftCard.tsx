import { Box, Card, Group, Text, Title } from '@mantine/core';
import { CalendarX, Copy, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { RowActions } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import type { CrewedShift } from '@/data/services/shifts';
import { describeWallHours } from '@/utils/describeWallHours';
import { formatDate } from '@rigseat/domain';
import { wallHoursOf } from '@rigseat/domain/admin';

import { CancelShiftDialog } from './CancelShiftDialog';
import { CopyShiftDialog } from './CopyShiftDialog';
import classes from './day.module.css';
import { FillBar } from './FillBar';
import { EditShiftDialog } from './ShiftDialogs';
import { SpotLine } from './SpotLine';
import { staffingOf } from './staffing';
import { titleOf } from './titleOf';

export function ShiftCard({ shift, date }: { shift: CrewedShift; date: string }): ReactNode {
  const { department, isAdmin } = useSession();
  const staffing = staffingOf([shift]);

  return (
    <Card className={classes.card} component="article">
      <Group align="start" gap="xs" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Title order={3}>{titleOf(shift)}</Title>
          <Text c="quiet" size="sm">
            {shift.date !== date && `${formatDate(shift.date, 'short')}, `}
            {describeWallHours(wallHoursOf(shift, department.timezone))}
            {shift.isHomeShift && ' · From home'}
          </Text>
        </Box>
        {isAdmin && (
          <div className="screen-only">
            <RowActions
              actions={[
                {
                  label: 'Edit',
                  icon: Pencil,
                  dialog: (close) => <EditShiftDialog onClose={close} shift={shift} />,
                },
                {
                  label: 'Copy to another day',
                  icon: Copy,
                  dialog: (close) => <CopyShiftDialog onClose={close} shift={shift} />,
                },
                {
                  label: 'Cancel shift',
                  icon: CalendarX,
                  tone: 'danger',
                  dialog: (close) => <CancelShiftDialog onClose={close} shift={shift} />,
                },
              ]}
              subject={`${shift.name} at ${shift.station}`}
            />
          </div>
        )}
      </Group>
      <Group className="screen-only" gap="xs" h={24} my="xs">
        <Box flex={1}>
          <FillBar {...staffing} />
        </Box>
        <Text c="quiet" size="sm">
          {staffing.filled} of {staffing.total}
        </Text>
        {staffing.gaps > 0 && <Pill tone="danger">Needs help</Pill>}
      </Group>
      <dl className={classes.crew}>
        {shift.spots.map((spot) => (
          <SpotLine key={spot.id} shift={shift} spot={spot} />
        ))}
      </dl>
    </Card>
  );
}
