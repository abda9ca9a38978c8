import { Repeat } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { usePlanning } from '@/hooks/patterns/usePatterns';

import { LatestPublication } from './LatestPublication';
import { PublishSteps } from './PublishSteps';

export function PublishPage(): ReactNode {
  const planning = usePlanning();

  return (
    <Page
      description="Turns your patterns into shifts that members can see. A shift that is already on the schedule is never made twice."
      narrow
      title="Publish shifts"
    >
      <QueryView
        empty={
          <EmptyState
            actions={<LinkButton to="/patterns/new">Add pattern</LinkButton>}
            description="Shifts are published from patterns."
            icon={Repeat}
            title="Nothing to publish yet"
          />
        }
        isEmpty={({ patterns }) => patterns.length === 0}
        query={planning}
      >
        {({ patterns }) => <PublishSteps patterns={patterns} />}
      </QueryView>
      <LatestPublication />
    </Page>
  );
}
