import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useLatestPublication } from '@/hooks/publishing/usePublishing';

import { describeDays } from './describeDays';

export function LatestPublication(): ReactNode {
  const { data: latest } = useLatestPublication();
  if (!latest) return null;

  return (
    <Text c="quiet">
      {latest.outcome ? 'Last published: ' : 'Being published now: '}
      <Anchor component={Link} to={`/publish/${latest.id}`} underline="always">
        {describeDays(latest)}
      </Anchor>
    </Text>
  );
}
