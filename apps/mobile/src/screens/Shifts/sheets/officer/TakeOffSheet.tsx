import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { SpotHeading } from '@/components/molecules';
import { ReasonSheet } from '@/components/organisms';
import type { ForSpot } from '@/data/services/shifts';
import { useNow } from '@/hooks/time/useNow';
import type { Write } from '@/hooks/useWrite';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import type { ReleaseBody } from '@rigseat/domain';

type Props<Answer> = {
  spot: FilledSpot;
  wording: { title: string; confirmLabel: string; afterwards: string };
  write: Write<ForSpot<ReleaseBody>, Answer>;
  onDone: (answer: Answer) => void;
  onClose: () => void;
};

/** Confirms taking a member off their spot, by a release or by marking them out. */
export function TakeOffSheet<Answer>({
  spot,
  wording,
  write,
  onDone,
  onClose,
}: Props<Answer>): ReactNode {
  const hasStarted = spot.start <= useNow();
  const opening = hasStarted
    ? 'The rest of the spot opens, and the hours worked stay theirs.'
    : 'The spot opens.';

  return (
    <ReasonSheet
      confirmLabel={wording.confirmLabel}
      destructive
      onClose={onClose}
      onConfirm={(reason) =>
        write.run({ spotId: spot.id, memberId: spot.assigneeId, reason }, onDone)
      }
      title={wording.title}
      write={write}
    >
      <SpotHeading spot={spot} />
      <AppText tone="quiet">{`${opening} ${wording.afterwards}`}</AppText>
    </ReasonSheet>
  );
}
