import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { IconAvatar } from '@/components/atoms';
import { BottomSheet, ListRow, OfflineNote, SpotHeading } from '@/components/molecules';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useSpotActions } from '@/hooks/shifts/useSpotActions';
import type { ShiftSpot } from '@/utils/spots/shiftSpots';
import type { SpotAction } from '@/utils/spots/spotActions';

import type { SheetProps } from './types';

const lines: Record<SpotAction['name'], { icon: LucideIcon; title: string; subtitle: string }> = {
  takePart: { icon: Scissors, title: 'Take part of the hours', subtitle: 'The rest stays open' },
  undo: { icon: Undo2, title: 'Undo sign-up', subtitle: 'For five minutes after you sign up' },
  withdraw: { icon: LogOut, title: 'Withdraw', subtitle: "Until your department's cut-off" },
  givePart: {
    icon: Scissors,
    title: 'Give away part of the hours',
    subtitle: 'The rest stays yours',
  },
  offerToOne: { icon: User, title: 'Offer to one person', subtitle: 'Only they can pick it up' },
  swap: { icon: ArrowLeftRight, title: 'Swap', subtitle: 'Take one of their shifts in return' },
  cover: { icon: Route, title: 'Find cover', subtitle: 'Whom to move, and whom to call' },
  assign: { icon: UserPlus, title: 'Assign a member', subtitle: 'Or move one who is on duty' },
  markOut: { icon: UserX, title: 'Mark out', subtitle: 'Sick or called away: then ask for help' },
  move: { icon: MoveRight, title: 'Move', subtitle: 'To an open spot in these hours' },
  release: { icon: UserMinus, title: 'Release', subtitle: 'Open the spot for others to take' },
  correct: { icon: Pencil, title: 'Correct times', subtitle: 'Clock-in or end time' },
};

export function MenuSheet({ spot, onOpen, onClose }: SheetProps<ShiftSpot>): ReactNode {
  const actions = useSpotActions(spot);
  const isOffline = useIsOffline();

  return (
    <BottomSheet onClose={onClose} title="This spot">
      <SpotHeading spot={spot} />
      <Divider bold />
      <OfflineNote />
      {actions.map((action) => {
        const { icon, title, subtitle } = lines[action.name];
        return (
          <ListRow
            disabled={isOffline}
            key={action.name}
            leading={<IconAvatar icon={icon} tone={isOffline ? 'quiet' : 'accent'} />}
            onPress={() => onOpen(action)}
            subtitle={subtitle}
            title={title}
          />
        );
      })}
    </BottomSheet>
  );
}
