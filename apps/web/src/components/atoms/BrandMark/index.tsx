import type { ReactNode } from 'react';

import mark from '/favicon.svg';

type Props = { size: number };

export function BrandMark({ size }: Props): ReactNode {
  return <img alt="" height={size} src={mark} width={size} />;
}
