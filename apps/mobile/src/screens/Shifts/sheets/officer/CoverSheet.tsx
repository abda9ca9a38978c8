import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/atoms';
import { BlankSlate, InlineRefusal, OfflineNote, SpotHeading } from '@/components/molecules';
import { CoverPlanCard } from '@/components/organisms';
import { ListSheet } from '@/components/templates';
import { useApplyPlan, useCoverPlans } from '@/hooks/staffing/useCover';
import type { AppliedPlan, CoverPlan } from '@rigseat/domain';

import type { SheetProps } from '../types';

function labelOf({ moves }: CoverPlan): string {
  if (moves.length === 0) return 'Call or alert them';
  return moves.length === 1 ? 'Make the move' : `Make the ${moves.length} moves`;
}

function keyOf({ moves }: CoverPlan): string {
  return ['gap', ...moves.map((move) => move.fromSpotId)].join(' ');
}

export function CoverSheet({ spot, onOpen, onClose }: SheetProps): ReactNode {
  const query = useCoverPlans(spot.id);
  const apply = useApplyPlan();
  const [tried, setTried] = useState<CoverPlan | null>(null);

  function goOn({ openSpot }: AppliedPlan | CoverPlan): void {
    if (openSpot) onOpen({ name: 'help', spot: openSpot });
    else onClose();
  }

  function choose(plan: CoverPlan): void {
    if (plan.moves.length === 0) return goOn(plan);
    setTried(plan);
    apply.run({ spotId: spot.id, moves: plan.moves }, goOn);
  }

  function lookAgain(): void {
    apply.reset();
    void query.refetch();
  }

  function renderPlan(plan: CoverPlan): ReactNode {
    const isBest = plan === query.data?.plans[0];
    return (
      <CoverPlanCard isBest={isBest} plan={plan}>
        {plan === tried && apply.error ? (
          <>
            <InlineRefusal error={apply.error} />
            <Button label="Look again" onPress={lookAgain} variant="outlined" />
          </>
        ) : (
          <Button
            accessibilityHint={plan.sentence}
            busy={apply.isBusy && plan === tried}
            disabled={apply.isOffline || (apply.isBusy && plan !== tried) || query.isFetching}
            label={labelOf(plan)}
            onPress={() => choose(plan)}
            variant={isBest ? 'filled' : 'outlined'}
          />
        )}
      </CoverPlanCard>
    );
  }

  return (
    <ListSheet
      empty={
        <BlankSlate
          hint="Nobody off duty can take this spot, and no moves would free someone who can."
          icon={Route}
          title="No cover found"
        >
          <Button
            label="See each member's reason"
            onPress={() => onOpen({ name: 'assign', spot })}
            variant="outlined"
          />
        </BlankSlate>
      }
      header={
        <>
          <SpotHeading spot={spot} />
          {query.isRefetchError ? <InlineRefusal error={query.error} /> : <OfflineNote />}
        </>
      }
      items={query.data?.plans}
      keyOf={keyOf}
      onClose={onClose}
      query={query}
      renderItem={renderPlan}
      skeletonHeights={[150, 150]}
      title="Find cover"
    />
  );
}
