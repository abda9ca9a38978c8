import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { Avatar, Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { type Partner, usePartners } from '@/hooks/trades/useTradeLookups';

import { PeopleSheet } from '../PeopleSheet';
import type { SheetProps } from '../types';
import { OfferToOneSheet } from './OfferToOneSheet';
import { SwapSheet } from './SwapSheet';

type Props = SheetProps & { isSwap: boolean };

/** The first step of an offer to one person, or of a swap: with whom? */
export function PartnerSheet({ spot, isSwap, onClose }: Props): ReactNode {
  const query = usePartners(spot);
  const [partner, setPartner] = useState<Partner | null>(null);

  if (partner) {
    const NextStep = isSwap ? SwapSheet : OfferToOneSheet;
    return (
      <NextStep onBack={() => setPartner(null)} onDone={onClose} partner={partner} spot={spot} />
    );
  }

  return (
    <PeopleSheet
      onClose={onClose}
      people={query.data?.members.filter((member) => isSwap || !member.onlyBySwap)}
      query={query}
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.displayName} />}
          onPress={() => setPartner(member)}
          title={member.displayName}
          trailing={<Icon icon={ChevronRight} />}
        />
      )}
      spot={spot}
      title={isSwap ? 'Swap with whom?' : 'Offer to whom?'}
    />
  );
}
