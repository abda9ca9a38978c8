import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';

import { BlankSlate } from '@/components/molecules';
import { MyTradeCard, TradeActionDialog } from '@/components/organisms';
import { QueryList } from '@/components/templates';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useMyTrades } from '@/hooks/trades/useTradeLists';
import type { TradeIntent } from '@/utils/trades/intent';
import { sortByStanding, type Standing } from '@/utils/trades/standing';

const headings: Record<Standing, string> = {
  pending: 'Pending',
  offered: 'Offered',
  declined: 'Declined',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export function TradesList(): ReactNode {
  const { memberId } = useCurrentMember();
  const query = useMyTrades();
  const [intent, setIntent] = useState<TradeIntent | null>(null);

  return (
    <>
      <QueryList
        empty={
          <BlankSlate
            hint="To trade a shift, open it and choose Give away."
            icon={ArrowLeftRight}
            title="No recent trades"
          />
        }
        headingOf={({ standing }) => headings[standing]}
        items={sortByStanding(query.data?.trades ?? [], memberId)}
        keyOf={({ trade }) => trade.id}
        query={query}
        renderItem={(myTrade) => <MyTradeCard {...myTrade} onIntent={setIntent} />}
      />
      {intent && <TradeActionDialog intent={intent} onClose={() => setIntent(null)} />}
    </>
  );
}
