import { Progress, Text } from '@mantine/core';
import { CalendarCheck, Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { SectionCard } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { usePublication } from '@/hooks/publishing/usePublishing';
import { monthOf } from '@rigseat/domain';
import type { Publication } from '@rigseat/domain/admin';

import { describeDays } from './describeDays';
import { KeptOffTable } from './KeptOffTable';
import { OutcomeFigures } from './OutcomeFigures';

export function PublicationPage(): ReactNode {
  const { id = '' } = useParams();
  const query = usePublication(id);

  return (
    <Page narrow title="Publish shifts">
      <QueryView query={query}>
        {(publication) => (
          <>
            <div aria-live="polite">
              <Status publication={publication} />
            </div>
            <KeptOffTable entries={publication.outcome?.keptOff ?? []} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Status({ publication }: { publication: Publication }): ReactNode {
  const { from, steps, stepsDone, outcome } = publication;

  if (outcome) {
    return (
      <SectionCard
        actions={<LinkButton to={`/schedule/${monthOf(from)}`}>Open the schedule</LinkButton>}
        description={describeDays(publication)}
        icon={CalendarCheck}
        title="Published"
      >
        <OutcomeFigures outcome={outcome} />
      </SectionCard>
    );
  }

  const percent = Math.floor((100 * stepsDone) / steps);
  return (
    <SectionCard
      actions={
        <Text aria-hidden fw={700} size="xl">
          {percent}%
        </Text>
      }
      description={describeDays(publication)}
      icon={Send}
      title="Publishing…"
    >
      <Progress
        aria-label="Publishing"
        bg="var(--line)"
        size="lg"
        transitionDuration={400}
        value={percent}
      />
      <Text c="quiet">You can leave this page. Publishing carries on without it.</Text>
    </SectionCard>
  );
}
