import type { ComponentProps, ReactNode } from 'react';

import { Toggle } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = ComponentProps<typeof Toggle> & { description?: string };

export function SwitchRow({ description, ...toggle }: Props): ReactNode {
  return <ListRow subtitle={description} title={toggle.label} trailing={<Toggle {...toggle} />} />;
}
