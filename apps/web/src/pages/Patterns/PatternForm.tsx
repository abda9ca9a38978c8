import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Fieldset, Group, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Navigate } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { SectionCard, SelectField, UnsavedGuard } from '@/components/molecules';
import { Form } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { type Planning, useSavePattern } from '@/hooks/patterns/usePatterns';
import { countOf } from '@rigseat/domain';
import { type PatternBody, patternBodySchema } from '@rigseat/domain/admin';

import { reseat } from './crews';
import { CrewsSection } from './CrewsSection';
import { CyclePreview } from './CyclePreview';
import { RepeatFields } from './RepeatFields';
import classes from './styles.module.css';

type Props = { id?: string; values: PatternBody; planning: Planning };

export function PatternForm({ id, values, planning: { templates, stations } }: Props): ReactNode {
  const { isAdmin } = useSession();
  const save = useSavePattern(id);
  const form = useForm({ resolver: zodResolver(patternBodySchema), defaultValues: values });
  const { control, formState } = form;
  const templateId = useWatch({ control, name: 'templateId' });
  const template = templates.find((each) => each.id === templateId);

  function chooseTemplate(chosenId: string | null): void {
    const chosen = templates.find((each) => each.id === chosenId);
    form.setValue(
      'crews',
      form.getValues('crews').map((crew) => reseat(crew, template, chosen)),
    );
    form.setValue('templateId', chosenId ?? '', { shouldDirty: true, shouldValidate: true });
  }

  if (save.isSuccess) return <Navigate to="/patterns" />;

  const actions = (
    <Group gap="sm" justify="flex-end">
      <LinkButton to="/patterns" variant="default">
        {isAdmin ? 'Cancel' : 'All patterns'}
      </LinkButton>
      {isAdmin && (
        <Button loading={save.isPending} type="submit">
          Save pattern
        </Button>
      )}
    </Group>
  );

  return (
    <Form actions={actions} form={form} write={save}>
      {formState.isDirty && <UnsavedGuard />}
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <SectionCard title="What runs, and when">
          <Fieldset className={classes.fields} disabled={!isAdmin} variant="unstyled">
            <Stack>
              <SelectField
                control={control}
                data={templates.map((each) => ({
                  value: each.id,
                  label: `${each.name}, ${each.startTime}, ${countOf(each.spots.length, 'spot')}`,
                }))}
                label="Template"
                name="templateId"
                onChange={chooseTemplate}
                placeholder="Choose"
              />
              <SelectField
                control={control}
                data={stations.map((each) => ({ value: each.id, label: each.name }))}
                label="Station"
                name="stationId"
                placeholder="Choose"
              />
              <RepeatFields />
            </Stack>
          </Fieldset>
        </SectionCard>
        <CyclePreview template={template} />
      </SimpleGrid>
      <Fieldset className={classes.fields} disabled={!isAdmin} variant="unstyled">
        <CrewsSection spots={template?.spots ?? []} />
      </Fieldset>
    </Form>
  );
}
