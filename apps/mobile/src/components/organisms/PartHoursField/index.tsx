import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/atoms';
import { IconLine, TimeStepper } from '@/components/molecules';
import type { PartHours } from '@/hooks/shifts/usePartHours';

type Props = { hours: PartHours };

export function PartHoursField({ hours: { part, starts, ends, fault, change } }: Props): ReactNode {
  return (
    <Column gap="sm">
      <TimeStepper
        label="Start"
        onChange={(start) => change({ ...part, start })}
        range={starts}
        value={part.start}
      />
      <TimeStepper
        label="End"
        onChange={(end) => change({ ...part, end })}
        range={ends}
        value={part.end}
      />
      {fault !== null && (
        <View accessible aria-live="polite" role="alert">
          <IconLine icon={CircleAlert} text={fault} tone="danger" />
        </View>
      )}
    </Column>
  );
}
