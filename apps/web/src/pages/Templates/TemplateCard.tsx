import { Box, Divider, Group, Stack, Text } from '@mantine/core';
import { Clock, Copy, House, Pencil, Trash2 } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { RowActions, SectionCard } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { describeWallHours } from '@/utils/describeWallHours';
import { describeNeeds } from '@rigseat/domain';
import type { Template } from '@rigseat/domain/admin';

import { RemoveTemplateDialog, TemplateDialog } from './TemplateDialogs';

export function TemplateCard({ template }: { template: Template }): ReactNode {
  const { department, isAdmin } = useSession();
  const { id, name, isHomeShift, spots } = template;

  const actions = (
    <RowActions
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          dialog: (close) => <TemplateDialog id={id} onClose={close} values={template} />,
        },
        {
          label: 'Duplicate',
          icon: Copy,
          dialog: (close) => <TemplateDialog onClose={close} values={{ ...template, name: '' }} />,
        },
        {
          label: 'Delete',
          icon: Trash2,
          tone: 'danger',
          dialog: (close) => <RemoveTemplateDialog onClose={close} template={template} />,
        },
      ]}
      subject={name}
    />
  );

  return (
    <SectionCard
      actions={isAdmin && actions}
      description={`${describeWallHours(template)}${isHomeShift ? ' · From home' : ''}`}
      icon={isHomeShift ? House : Clock}
      title={name}
    >
      <Stack gap="xs">
        {spots.map((spot) => (
          <Fragment key={spot.id}>
            <Divider />
            <Group justify="space-between" wrap="nowrap">
              <Box miw={0}>
                <Text fw={600}>{spot.label}</Text>
                <Text c="quiet" size="sm">
                  {spot.requiredQuals.length > 0
                    ? `Requires ${describeNeeds(spot, department)}`
                    : 'Open to any member'}
                </Text>
              </Box>
              {!spot.required && <Pill>Optional</Pill>}
            </Group>
          </Fragment>
        ))}
      </Stack>
    </SectionCard>
  );
}
