import type { ReactNode } from 'react';

import { TradeActionDialog } from '@/components/organisms';
import type { SpotSheet } from '@/utils/spots/spotActions';

import { GiveAwaySheet } from './member/GiveAwaySheet';
import { PartnerSheet } from './member/PartnerSheet';
import { TakePartSheet } from './member/TakePartSheet';
import { WithdrawDialog } from './member/WithdrawDialog';
import { MenuSheet } from './MenuSheet';
import { AssignSheet } from './officer/AssignSheet';
import { CorrectionSheet } from './officer/CorrectionSheet';
import { CoverSheet } from './officer/CoverSheet';
import { HelpSheet } from './officer/HelpSheet';
import { MarkOutSheet } from './officer/MarkOutSheet';
import { MoveSheet } from './officer/MoveSheet';
import { ReleaseSheet } from './officer/ReleaseSheet';

type Props = { sheet: SpotSheet; onChange: (sheet: SpotSheet | null) => void };

export function CurrentSheet({ sheet, onChange }: Props): ReactNode {
  const controls = { onOpen: onChange, onClose: () => onChange(null) };

  switch (sheet.name) {
    case 'menu':
      return <MenuSheet spot={sheet.spot} {...controls} />;
    case 'takePart':
      return <TakePartSheet spot={sheet.spot} {...controls} />;
    case 'undo':
    case 'withdraw':
      return <WithdrawDialog isUndo={sheet.name === 'undo'} spot={sheet.spot} {...controls} />;
    case 'giveAway':
    case 'givePart':
      return (
        <GiveAwaySheet asksForHours={sheet.name === 'givePart'} spot={sheet.spot} {...controls} />
      );
    case 'offerToOne':
    case 'swap':
      return <PartnerSheet isSwap={sheet.name === 'swap'} spot={sheet.spot} {...controls} />;
    case 'trade':
      return <TradeActionDialog intent={sheet} onClose={controls.onClose} />;
    case 'help':
      return <HelpSheet spot={sheet.spot} {...controls} />;
    case 'cover':
      return <CoverSheet spot={sheet.spot} {...controls} />;
    case 'assign':
      return <AssignSheet spot={sheet.spot} {...controls} />;
    case 'move':
      return <MoveSheet spot={sheet.spot} {...controls} />;
    case 'markOut':
      return <MarkOutSheet spot={sheet.spot} {...controls} />;
    case 'release':
      return <ReleaseSheet spot={sheet.spot} {...controls} />;
    case 'correct':
      return <CorrectionSheet spot={sheet.spot} {...controls} />;
  }
}
