import { Avatar } from '@mantine/core';
import type { ReactNode } from 'react';

type Props = { name: string };

export function Initials({ name }: Props): ReactNode {
  return <Avatar aria-hidden color="accent" name={name} size={36} />;
}
