import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Avatar, IconAvatar } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { joinFacts } from '@/utils/joinFacts';
import { formatDay, formatHours, type SpotSummary } from '@rigseat/domain';

import { ListRow } from '../ListRow';

type Props = { spot: SpotSummary & { assigneeName?: string | null; required?: boolean } };

/** Says which spot a sheet is about. */
export function SpotHeading({ spot }: Props): ReactNode {
  const { timezone } = useDepartment();
  const { assigneeName, required = true } = spot;

  return (
    <ListRow
      leading={
        assigneeName ? (
          <Avatar name={assigneeName} />
        ) : (
          <IconAvatar dashed icon={Plus} tone={required ? 'danger' : 'quiet'} />
        )
      }
      subtitle={joinFacts(
        formatDay(spot.start, timezone),
        formatHours(spot, timezone),
        spot.isHomeShift && 'Home Shift',
        spot.station,
      )}
      title={joinFacts(assigneeName, spot.label)}
    />
  );
}
