import { ArrowRight, Plus, Repeat } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { usePlanning } from '@/hooks/patterns/usePatterns';

import { PatternTable } from './PatternTable';

export function PatternsPage(): ReactNode {
  const { isAdmin } = useSession();
  const planning = usePlanning();

  const actions = (
    <>
      <LinkButton leftSection={<Plus />} to="/patterns/new">
        Add pattern
      </LinkButton>
      {Boolean(planning.data?.patterns.length) && (
        <LinkButton rightSection={<ArrowRight />} to="/publish" variant="default">
          Next: publish
        </LinkButton>
      )}
    </>
  );

  return (
    <Page
      actions={isAdmin && actions}
      description="When each template runs at a station, and the standing crews that work it."
      title="Patterns and crews"
    >
      <QueryView
        empty={
          <EmptyState
            description="A pattern repeats a shift on chosen weekdays, or rotates crews on a cycle such as 24/48."
            icon={Repeat}
            title="No patterns yet"
          />
        }
        isEmpty={({ patterns }) => patterns.length === 0}
        query={planning}
      >
        {({ patterns }) => <PatternTable patterns={patterns} />}
      </QueryView>
    </Page>
  );
}
