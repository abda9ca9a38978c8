import { Select, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useSession } from '@/context/SessionContext';
import { describeNeeds } from '@rigseat/domain';
import type { CrewChoice, PatternBody, SpotNeeds, Template } from '@rigseat/domain/admin';

type Props = { crewIndex: number; spots: Template['spots']; members: CrewChoice[] };

const MOST_SHOWN = 50;

// This only narrows the list. Publishing asks eligibility about each day.
function fits(member: CrewChoice, { requiredQuals }: SpotNeeds): boolean {
  return member.active && requiredQuals.every((key) => member.qualifiesAs.includes(key));
}

export function SeatFields({ crewIndex, spots, members }: Props): ReactNode {
  const { department, isAdmin } = useSession();
  const { value: seats, onChange } = useController<PatternBody, `crews.${number}.seats`>({
    name: `crews.${crewIndex}.seats`,
  }).field;

  function choose(spotId: string, memberId: string | null): void {
    const others = seats.filter((seat) => seat.spotId !== spotId);
    onChange(memberId ? [...others, { spotId, memberId }] : others);
  }

  const free = members.filter(({ id }) => !seats.some(({ memberId }) => memberId === id));

  return spots.map((spot) => {
    const memberId = seats.find(({ spotId }) => spotId === spot.id)?.memberId;
    const chosen = members.filter(({ id }) => id === memberId);
    const offered = [...chosen, ...free.filter((member) => fits(member, spot))];
    const isUnfit = chosen.some((member) => !fits(member, spot));

    return (
      <Select
        clearable={isAdmin}
        comboboxProps={{ keepMounted: false, shadow: 'md' }}
        data={offered.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        description={
          isUnfit && (
            <Text c="warning" inherit span>
              Inactive or not qualified today, so publishing will keep them off.
            </Text>
          )
        }
        key={spot.id}
        label={spot.label}
        limit={MOST_SHOWN}
        nothingFoundMessage={`No ${describeNeeds(spot, department) || 'member'} found`}
        onChange={(id) => choose(spot.id, id)}
        placeholder="Open for sign-up"
        searchable
        value={memberId ?? null}
      />
    );
  });
}
