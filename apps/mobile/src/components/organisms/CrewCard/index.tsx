import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/atoms';
import { spotsOf } from '@/utils/spots/shiftSpots';
import type { OpenSheet } from '@/utils/spots/spotActions';
import type { Shift } from '@rigseat/domain';

import { SpotRow } from '../SpotRow';

type Props = { shift: Shift; onOpen: OpenSheet };

export function CrewCard({ shift, onOpen }: Props): ReactNode {
  return (
    <Card>
      {spotsOf(shift).map((spot, index) => (
        <Fragment key={spot.id}>
          {index > 0 && <Divider bold />}
          <SpotRow onOpen={onOpen} shift={shift} spot={spot} />
        </Fragment>
      ))}
    </Card>
  );
}
