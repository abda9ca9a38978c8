import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Card, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { InlineRefusal, SectionCard } from '@/components/molecules';
import { Form } from '@/components/organisms';
import type { FullPattern } from '@/hooks/patterns/usePatterns';
import { usePreview, usePublish } from '@/hooks/publishing/usePublishing';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@rigseat/domain';
import { publishBodySchema } from '@rigseat/domain/admin';

import { describeDays } from './describeDays';
import { KeptOffTable } from './KeptOffTable';
import { OutcomeFigures } from './OutcomeFigures';
import { PublishFields } from './PublishFields';

export function PublishSteps({ patterns }: { patterns: FullPattern[] }): ReactNode {
  const today = useToday();
  const navigate = useNavigate();
  const preview = usePreview();
  const publish = usePublish();
  const form = useForm({
    resolver: zodResolver(publishBodySchema),
    defaultValues: {
      from: today,
      to: addDays(today, 364),
      replaceCancelled: false,
      fillOpenSpots: false,
    },
  });

  if (!preview.isSuccess) {
    return (
      <Card>
        <Form
          actions={
            <Button loading={preview.isPending} ml="auto" type="submit">
              Preview
            </Button>
          }
          form={form}
          write={preview}
        >
          <PublishFields patterns={patterns} />
        </Form>
      </Card>
    );
  }

  const { data: outcome, variables: body } = preview;
  const isIdle = outcome.shifts === 0 && outcome.filledSpots === 0;

  return (
    <>
      <SectionCard
        description={
          isIdle
            ? 'There is nothing new to publish on these days.'
            : 'Nothing has changed yet. Each crew member who gets shifts will be sent one message.'
        }
        title={`Preview: ${describeDays(body)}`}
      >
        <OutcomeFigures outcome={outcome} />
        <InlineRefusal error={publish.error} />
        <Group gap="sm" justify="flex-end">
          <Button autoFocus onClick={() => preview.reset()} variant="default">
            Back
          </Button>
          <Button
            disabled={isIdle}
            loading={publish.isPending}
            onClick={() =>
              publish.mutate(body, { onSuccess: ({ id }) => navigate(`/publish/${id}`) })
            }
          >
            Publish
          </Button>
        </Group>
      </SectionCard>
      <KeptOffTable entries={outcome.keptOff} />
    </>
  );
}
