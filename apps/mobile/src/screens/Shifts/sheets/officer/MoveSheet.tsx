import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';

import { Icon, IconAvatar } from '@/components/atoms';
import { BlankSlate, ListRow, SpotHeading } from '@/components/molecules';
import { ListSheet } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useMoveTargets } from '@/hooks/staffing/useMoveTargets';
import { joinFacts } from '@/utils/joinFacts';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { formatHours, type SpotSummary } from '@rigseat/domain';

import type { SheetProps } from '../types';
import { MoveMemberSheet } from './MoveMemberSheet';

export function MoveSheet({ spot, onClose }: SheetProps<FilledSpot>): ReactNode {
  const { timezone } = useDepartment();
  const query = useMoveTargets(spot);
  const [target, setTarget] = useState<SpotSummary | null>(null);

  if (target) {
    const person = { id: spot.assigneeId, displayName: spot.assigneeName };
    return (
      <MoveMemberSheet
        onBack={() => setTarget(null)}
        onDone={onClose}
        person={person}
        spot={target}
      />
    );
  }

  return (
    <ListSheet
      empty={
        <BlankSlate
          hint="Nothing else is open in these hours."
          icon={ShieldCheck}
          title="No spot to move to"
        />
      }
      header={<SpotHeading spot={spot} />}
      headingOf={(open) =>
        open.shiftId === spot.shiftId ? 'Open on this shift' : 'Gaps on other shifts'
      }
      items={query.data}
      keyOf={(open) => open.id}
      onClose={onClose}
      query={query}
      renderItem={(open) => (
        <ListRow
          leading={<IconAvatar dashed icon={Plus} />}
          onPress={() => setTarget(open)}
          subtitle={joinFacts(open.shiftName, formatHours(open, timezone), open.station)}
          title={open.label}
          trailing={<Icon icon={ChevronRight} />}
        />
      )}
      title="Move to which spot?"
    />
  );
}
