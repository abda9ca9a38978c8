import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText, Button, type Status } from '@/components/atoms';
import { IconLine, SpotCard } from '@/components/molecules';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { Assignment } from '@rigseat/domain';

import { DutyButton } from '../DutyButton';

type Props = { assignment: Assignment; hasDutyButton: boolean; isPast?: boolean };

const offerNotes = {
  offered: 'Still yours until someone picks it up.',
  pending: 'Still yours until an officer approves the trade.',
};

function statusOf(
  { offer, hasReport, clockedInAt, isHomeShift }: Assignment,
  isPast = false,
): Status | undefined {
  if (offer) return { label: offer.state === 'offered' ? 'Offered' : 'Pending', tone: 'warning' };
  if (hasReport) return { label: 'Reported', tone: 'success' };
  if (isHomeShift && !clockedInAt) return undefined;
  if (isPast) return { label: clockedInAt ? 'No report' : 'No clock-in', tone: 'quiet' };
  return clockedInAt ? { label: 'Clocked in', tone: 'success' } : undefined;
}

export function AssignmentCard({ assignment, hasDutyButton, isPast }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { offer, flag, hasReport } = assignment;

  const readReport = hasReport && (
    <Button
      icon={FileText}
      label="Read report"
      onPress={() => navigation.navigate('FiledReport', { spot: assignment })}
      variant="outlined"
    />
  );

  return (
    <SpotCard
      actions={
        hasDutyButton ? <DutyButton assignment={assignment} variant="outlined" /> : readReport
      }
      isUnderMonthHeading
      spot={assignment}
      status={statusOf(assignment, isPast)}
    >
      {flag !== null && !isPast && (
        <>
          <IconLine icon={TriangleAlert} text={flag} tone="warning" />
          <AppText tone="quiet" variant="caption">
            You are still on this spot. The officers have been told.
          </AppText>
        </>
      )}
      {offer && (
        <AppText tone="quiet" variant="caption">
          {offerNotes[offer.state]}
        </AppText>
      )}
    </SpotCard>
  );
}
