import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { BlankSlate } from '@/components/molecules';
import { AssignmentCard } from '@/components/organisms';
import { QueryList } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useDuties } from '@/hooks/duty/useDuties';
import { usePastShifts } from '@/hooks/duty/useMyShifts';
import { monthHeadingOf } from '@/utils/duty/monthHeading';

export function PastList(): ReactNode {
  const { timezone } = useDepartment();
  const query = usePastShifts();
  const { duties } = useDuties();

  return (
    <QueryList
      empty={
        <BlankSlate
          hint="A shift moves here when it ends, with its report."
          icon={ClipboardCheck}
          title="No past shifts yet"
        />
      }
      headingOf={(assignment) => monthHeadingOf(assignment, timezone)}
      items={query.data?.pages.flatMap((page) => page.assignments)}
      keyOf={(assignment) => assignment.id}
      query={query}
      renderItem={(assignment) => (
        <AssignmentCard
          assignment={assignment}
          hasDutyButton={duties.some(({ id, action }) => id === assignment.id && action)}
          isPast
        />
      )}
    />
  );
}
