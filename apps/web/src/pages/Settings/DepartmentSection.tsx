import { SimpleGrid } from '@mantine/core';
import { Shield } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';

import { SectionCard, SelectField, TextField } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { zoneName } from '@/utils/zoneName';

import type { SectionProps } from './settingsForm';

export function DepartmentSection({ control }: SectionProps): ReactNode {
  const { timezone } = useSession().department;
  const zones = useMemo(() => {
    // The browser lists one spelling of each zone, and the department's may be another.
    const ids = new Set([...Intl.supportedValuesOf('timeZone'), timezone]);
    return [...ids].map((id) => ({
      value: id,
      label: `${id.replaceAll('_', ' ')} · ${zoneName(id)}`,
    }));
  }, [timezone]);

  return (
    <SectionCard icon={Shield} title="Department">
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <TextField control={control} label="Name" name="name" />
        <SelectField
          control={control}
          data={zones}
          description="Set it before you publish: shifts are not moved when it changes."
          label="Time zone"
          name="timezone"
          searchable
        />
      </SimpleGrid>
    </SectionCard>
  );
}
