import { LayoutTemplate, Repeat, Warehouse } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams, useSearchParams } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { type Planning, usePlanning } from '@/hooks/patterns/usePatterns';
import { useToday } from '@/hooks/useToday';
import { patternName } from '@/utils/patternName';
import type { PatternBody } from '@rigseat/domain/admin';

import { PatternForm } from './PatternForm';
import { EVERY_DAY } from './RepeatFields';

export function PatternPage(): ReactNode {
  const { id } = useParams();
  const query = usePlanning();
  const pattern = query.data?.patterns.find((each) => each.id === id);

  return (
    <Page
      description="Changes apply to shifts that are published from now on."
      title={pattern ? patternName(pattern) : 'Pattern'}
    >
      <QueryView query={query}>
        {(planning) =>
          pattern ? (
            <PatternForm id={id} key={id} planning={planning} values={pattern} />
          ) : (
            <EmptyState
              actions={<LinkButton to="/patterns">All patterns</LinkButton>}
              icon={Repeat}
              title="This pattern no longer exists"
            />
          )
        }
      </QueryView>
    </Page>
  );
}

/** A duplicate is for another station, so it takes the cycle but not the people. */
function firstValues(
  { patterns, templates, stations }: Planning,
  likeId: string | null,
  today: string,
): PatternBody {
  const onlyOne = (choices: { id: string }[]): string =>
    (choices.length === 1 && choices[0]?.id) || '';
  const stationId = onlyOne(stations);
  const like = patterns.find(({ id }) => id === likeId);
  if (like)
    return { ...like, stationId, crews: like.crews.map((crew) => ({ ...crew, seats: [] })) };
  return {
    templateId: onlyOne(templates),
    stationId,
    anchorDate: today,
    repeat: EVERY_DAY,
    crews: [],
  };
}

export function NewPatternPage(): ReactNode {
  const [search] = useSearchParams();
  const today = useToday();
  const query = usePlanning();

  function renderForm(planning: Planning): ReactNode {
    if (planning.stations.length === 0) {
      return (
        <EmptyState
          actions={<LinkButton to="/stations">Go to stations</LinkButton>}
          description="A pattern says when a shift runs at a station."
          icon={Warehouse}
          title="Add a station first"
        />
      );
    }
    if (planning.templates.length === 0) {
      return (
        <EmptyState
          actions={<LinkButton to="/templates">Go to templates</LinkButton>}
          description="A pattern repeats a template's hours and spots."
          icon={LayoutTemplate}
          title="Add a shift template first"
        />
      );
    }
    return (
      <PatternForm planning={planning} values={firstValues(planning, search.get('like'), today)} />
    );
  }

  return (
    <Page description="Nothing reaches the schedule until you publish it." title="Add a pattern">
      <QueryView query={query}>{renderForm}</QueryView>
    </Page>
  );
}
