import { useIsFocused } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useState } from 'react';

import { BlankSlate } from '@/components/molecules';
import { ApprovalCard, ApproveDialog, DeclineSheet } from '@/components/organisms';
import { QueryList, StackScreen } from '@/components/templates';
import type { PendingTrade } from '@/data/services/trades';
import { useApprovals } from '@/hooks/trades/useTradeLists';

export function ApprovalsScreen(): ReactNode {
  const query = useApprovals();
  const isFocused = useIsFocused();
  // Each holds the trade as it was tapped, so that a decision names the picker whom the officer saw.
  const [approving, setApproving] = useState<PendingTrade | null>(null);
  const [declining, setDeclining] = useState<PendingTrade | null>(null);

  return (
    <StackScreen query={query} title="Approvals">
      <QueryList
        empty={
          <BlankSlate
            hint="You get an alert when a trade needs your decision."
            icon={BadgeCheck}
            title="No trades waiting"
          />
        }
        headingOf={() => 'Waiting for a decision'}
        items={query.data?.trades}
        keyOf={(trade) => trade.id}
        query={query}
        renderItem={(trade) => (
          <ApprovalCard
            onApprove={() => setApproving(trade)}
            onDecline={() => setDeclining(trade)}
            trade={trade}
          />
        )}
        skeletonHeights={[190, 190]}
      />
      {/* These are drawn over every screen, and a notification can open another. */}
      {approving && isFocused && (
        <ApproveDialog onClose={() => setApproving(null)} trade={approving} />
      )}
      {declining && isFocused && (
        <DeclineSheet onClose={() => setDeclining(null)} trade={declining} />
      )}
    </StackScreen>
  );
}
