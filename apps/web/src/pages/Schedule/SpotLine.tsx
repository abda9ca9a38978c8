import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useSession } from '@/context/SessionContext';
import { contains, formatHours, type Shift, type Spot } from '@rigseat/domain';

export function SpotLine({ shift, spot }: { shift: Shift; spot: Spot }): ReactNode {
  const { department } = useSession();
  const isPart = !contains(spot, shift);

  return (
    <div>
      <dt>
        {spot.label}
        {isPart && <Text size="xs">{formatHours(spot, department.timezone)}</Text>}
      </dt>
      <dd>
        {spot.assigneeName ?? (
          <Text c={spot.required ? 'danger' : 'quiet'} inherit>
            {spot.required ? 'Open' : 'Open (optional)'}
          </Text>
        )}
        {spot.flag && (
          <Text c="danger" size="xs">
            {spot.flag}
          </Text>
        )}
        {spot.offer && (
          <Text c="warning" size="xs">
            {spot.offer.state === 'pending' ? 'Trade pending' : 'Giving away'}
          </Text>
        )}
      </dd>
    </div>
  );
}
