import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';

import { BlankSlate } from '@/components/molecules';
import { ApprovalsLink, GiveawayCard, TradeActionDialog } from '@/components/organisms';
import { QueryList, TabScreen } from '@/components/templates';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useGiveaways } from '@/hooks/trades/useTradeLists';
import type { TradeIntent } from '@/utils/trades/intent';
import type { Trade } from '@rigseat/domain';

const sections = ['Offered to you', 'You can take', 'Not open to you'] as const;

function sectionOf(offer: Trade): (typeof sections)[number] {
  if (offer.isToOnePerson) return 'Offered to you';
  return offer.refusal ? 'Not open to you' : 'You can take';
}

export function GiveawaysScreen(): ReactNode {
  const { isOfficer } = useCurrentMember();
  const query = useGiveaways();
  const [intent, setIntent] = useState<TradeIntent | null>(null);
  const offers = query.data?.trades ?? [];

  return (
    <TabScreen query={query} title="Giveaways">
      <QueryList
        empty={
          <BlankSlate
            hint="When someone gives a shift away, you can pick it up here."
            icon={ArrowLeftRight}
            title="No shifts on offer"
          />
        }
        header={isOfficer && <ApprovalsLink />}
        headingOf={sectionOf}
        items={sections.flatMap((section) => offers.filter((each) => sectionOf(each) === section))}
        keyOf={(offer) => offer.id}
        query={query}
        renderItem={(offer) => <GiveawayCard onIntent={setIntent} trade={offer} />}
        skeletonHeights={[160, 160]}
      />
      {intent && <TradeActionDialog intent={intent} onClose={() => setIntent(null)} />}
    </TabScreen>
  );
}
