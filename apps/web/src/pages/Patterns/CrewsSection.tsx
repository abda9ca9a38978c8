import { Button, Group, Stack } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { IconButton } from '@/components/atoms';
import { NumberField, SectionCard, TextField } from '@/components/molecules';
import { QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useCrewChoices } from '@/hooks/patterns/usePatterns';
import { PATTERN_LIMITS, type PatternBody, type Template } from '@rigseat/domain/admin';

import { newCrew, toneOf } from './crews';
import { SeatFields } from './SeatFields';
import classes from './styles.module.css';

export function CrewsSection({ spots }: { spots: Template['spots'] }): ReactNode {
  const { isAdmin } = useSession();
  const { control } = useFormContext<PatternBody>();
  const { fields, append, remove } = useFieldArray({ control, name: 'crews' });
  const isRotation = useWatch({ control, name: 'repeat.kind' }) === 'rotation';
  const choices = useCrewChoices();

  const addButton = (
    <Button
      disabled={fields.length >= PATTERN_LIMITS.crews}
      leftSection={<Plus />}
      onClick={() => append(newCrew(fields.length))}
      variant="light"
    >
      Add crew
    </Button>
  );

  return (
    <SectionCard
      actions={isAdmin && addButton}
      description={`${isRotation ? 'Each crew works the same cycle from its own start.' : 'Optional. Several crews take a week each.'} A spot with nobody on it is open for sign-up.`}
      title="Standing crews"
    >
      {fields.length > 0 && (
        <QueryView query={choices}>
          {(members) => (
            <div className={classes.crews}>
              {fields.map(({ id }, index) => (
                <Stack
                  aria-label={`Crew ${index + 1}`}
                  className={classes.crew}
                  gap="sm"
                  key={id}
                  role="group"
                  style={{ borderTopColor: `var(--${toneOf(index)}-fill)` }}
                >
                  <Group align="end" gap={4}>
                    <TextField
                      control={control}
                      flex={1}
                      label="Crew name"
                      name={`crews.${index}.name`}
                    />
                    {isAdmin && (
                      <IconButton icon={Trash2} label="Remove crew" onClick={() => remove(index)} />
                    )}
                  </Group>
                  {isRotation && (
                    <NumberField
                      control={control}
                      label="Cycle starts later by"
                      name={`crews.${index}.offsetDays`}
                      unit="days"
                    />
                  )}
                  <SeatFields crewIndex={index} members={members} spots={spots} />
                </Stack>
              ))}
            </div>
          )}
        </QueryView>
      )}
    </SectionCard>
  );
}
