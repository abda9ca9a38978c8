import type { ReactNode } from 'react';

import { useRelease } from '@/hooks/staffing/useRelease';
import type { FilledSpot } from '@/utils/spots/shiftSpots';

import type { SheetProps } from '../types';
import { TakeOffSheet } from './TakeOffSheet';

const wording = {
  title: 'Release this member?',
  confirmLabel: 'Release',
  afterwards: 'Any qualified member can then sign up.',
};

export function ReleaseSheet({ spot, onClose }: SheetProps<FilledSpot>): ReactNode {
  const write = useRelease();
  return (
    <TakeOffSheet onClose={onClose} onDone={onClose} spot={spot} wording={wording} write={write} />
  );
}
