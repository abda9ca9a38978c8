import { Group, Select, Text, UnstyledButton } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { EmptyState, SearchInput } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/utils/formatNumber';
import type { Member } from '@rigseat/domain/admin';

import { filterRoster, type RosterFilter, VIEWS } from './filterRoster';
import { RosterTable } from './RosterTable';
import classes from './styles.module.css';

type Props = { members: Member[] };

export function RosterList({ members }: Props): ReactNode {
  const { qualifications } = useSession().department;
  const today = useToday();
  const [filter, setFilter] = useState<RosterFilter>({
    view: VIEWS[0],
    search: '',
    qualification: null,
  });
  // Typing stays quick while the table catches up.
  const applied = useDeferredValue(filter);
  const found = useMemo(() => filterRoster(members, applied, today), [members, applied, today]);

  return (
    <>
      <div aria-label="Show" className={classes.views} role="group">
        {VIEWS.map((view) => (
          <UnstyledButton
            aria-pressed={view === filter.view}
            className={classes.view}
            key={view.label}
            onClick={() => setFilter({ ...filter, view })}
          >
            <Text fw={700} fz={22} lh={1.2} span>
              {formatNumber(members.filter((member) => view.holds(member, today)).length)}
            </Text>
            <Text c="quiet" fw={500} size="sm" span>
              {view.label}
            </Text>
          </UnstyledButton>
        ))}
      </div>
      <Group className="screen-only" gap="sm">
        <SearchInput
          label="Search by name, e-mail or phone"
          onChange={(search) => setFilter({ ...filter, search })}
          value={filter.search}
        />
        <Select
          aria-label="Qualification"
          clearable
          data={qualifications.map(({ key, name }) => ({ value: key, label: name }))}
          onChange={(qualification) => setFilter({ ...filter, qualification })}
          placeholder="Any qualification"
          value={filter.qualification}
          w={{ base: '100%', xs: 220 }}
        />
      </Group>
      {found.length > 0 ? (
        <RosterTable key={JSON.stringify(applied)} members={found} />
      ) : (
        <EmptyState
          description="Try fewer letters, or show everyone."
          icon={SearchX}
          title="Nobody matches"
        />
      )}
    </>
  );
}
