import { Radio, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { InlineRefusal } from '@/components/molecules';
import { useLaterShifts } from '@/hooks/shifts/useShifts';
import { countOf, formatDate } from '@rigseat/domain';
import type { ShiftScope } from '@rigseat/domain/admin';

type Props = { shiftId: string; value: ShiftScope; onChange: (scope: ShiftScope) => void };

export function ScopeChoice({ shiftId, value, onChange }: Props): ReactNode {
  const { data: later, error } = useLaterShifts(shiftId);

  return (
    <>
      {!later && <InlineRefusal error={error} />}
      {later?.lastDate && (
        <Radio.Group label="Which shifts?" onChange={onChange} value={value}>
          <Stack gap="xs" mt={4}>
            <Radio label="This shift" value="this" />
            <Radio
              description={`${countOf(later.count + 1, 'shift')} of this pattern, through ${formatDate(later.lastDate, 'withYear')}`}
              label="This and later shifts"
              value="later"
            />
          </Stack>
        </Radio.Group>
      )}
      <Text c="quiet" size="sm">
        Each member whom this affects gets one message.
      </Text>
    </>
  );
}
