import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { BottomSheet, SegmentedControl, WriteButton } from '@/components/molecules';
import { useAddTimeAway } from '@/hooks/settings/useTimeAway';
import { useToday } from '@/hooks/time/useNow';
import { type TimeAwayBody, timeAwayBodySchema } from '@rigseat/domain';

import { DatesFields } from './DatesFields';
import { WeeklyFields } from './WeeklyFields';

type Props = { onClose: () => void };

const kinds = [
  { value: 'dates', label: 'Dates' },
  { value: 'weekly', label: 'Every week' },
] as const;

const workingHours = { weekdays: [], startTime: '08:00', endTime: '17:00' };

export function TimeAwaySheet({ onClose }: Props): ReactNode {
  const add = useAddTimeAway();
  const today = useToday();
  const { control, handleSubmit } = useForm<TimeAwayBody>({
    resolver: zodResolver(timeAwayBodySchema),
    defaultValues: { kind: 'dates', firstDay: today, lastDay: today, ...workingHours },
  });
  const kind = useController({ control, name: 'kind' }).field;

  return (
    <BottomSheet
      footer={
        <WriteButton
          label="Save"
          onPress={handleSubmit((body) => add.run(body, onClose))}
          write={add}
        />
      }
      onClose={onClose}
      title="Add time away"
    >
      <SegmentedControl label="Kind" onChange={kind.onChange} options={kinds} value={kind.value} />
      {kind.value === 'dates' ? (
        <DatesFields control={control} />
      ) : (
        <WeeklyFields control={control} />
      )}
    </BottomSheet>
  );
}
