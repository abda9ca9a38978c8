import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/atoms';
import type { Shift } from '@rigseat/domain';

import { SpotRow } from '../SpotRow';

type Props = { shift: Shift };

export function CrewCard({ shift }: Props): ReactNode {
  return (
    <Card>
      {shift.spots.map((spot, index) => (
        <Fragment key={spot.id}>
          {index > 0 && <Divider bold />}
          <SpotRow shift={shift} spot={spot} />
        </Fragment>
      ))}
    </Card>
  );
}
