import type { ReactNode } from 'react';

import { Column, SkeletonBlock } from '@/components/atoms';

type Props = {
  /** The height of each card that is on its way. */
  heights?: number[];
};

export function LoadingCards({ heights = [88, 88, 88] }: Props): ReactNode {
  return (
    <Column accessible aria-label="Loading" role="progressbar">
      {heights.map((height, index) => (
        <SkeletonBlock height={height} key={index} />
      ))}
    </Column>
  );
}
