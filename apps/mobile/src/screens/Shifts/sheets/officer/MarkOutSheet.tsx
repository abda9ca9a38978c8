import type { ReactNode } from 'react';

import { useMarkOut } from '@/hooks/staffing/useRelease';
import { type FilledSpot, spotsOf } from '@/utils/spots/shiftSpots';
import type { MarkedOut } from '@rigseat/domain';

import type { SheetProps } from '../types';
import { TakeOffSheet } from './TakeOffSheet';

const wording = {
  title: 'Mark this member out?',
  confirmLabel: 'Mark out',
  afterwards: "They won't be asked to fill it.",
};

export function MarkOutSheet({ spot, onOpen, onClose }: SheetProps<FilledSpot>): ReactNode {
  const write = useMarkOut();

  function goOn({ shift, openSpotId }: MarkedOut): void {
    const opened = spotsOf(shift).find(({ id }) => id === openSpotId);
    if (opened?.required) onOpen({ name: 'help', spot: opened });
    else onClose();
  }

  return (
    <TakeOffSheet onClose={onClose} onDone={goOn} spot={spot} wording={wording} write={write} />
  );
}
