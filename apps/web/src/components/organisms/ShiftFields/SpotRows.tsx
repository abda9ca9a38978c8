import { Box, Button, Stack, Text } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { IconButton } from '@/components/atoms';
import { SwitchField, TextField } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { LIMITS } from '@rigseat/domain';
import { guessNeeds, type TemplateBody } from '@rigseat/domain/admin';

import { QualificationPicker } from '../QualificationPicker';
import classes from './styles.module.css';

export function SpotRows(): ReactNode {
  const { department } = useSession();
  const { control, getValues, setValue } = useFormContext<TemplateBody>();
  const { fields, append, remove } = useFieldArray({ control, name: 'spots' });
  const spots = useWatch({ control, name: 'spots' });

  // A new spot that is called Medic must not be open to everyone by an oversight.
  function suggestNeeds(index: number): void {
    const { id, label, requiredQuals } = getValues(`spots.${index}`);
    if (id || requiredQuals.length > 0) return;
    setValue(`spots.${index}.requiredQuals`, guessNeeds(label, department.qualifications));
  }

  return (
    <Stack gap="xs">
      <Box>
        <Text fw={600}>Spots</Text>
        <Text c="quiet" size="sm">
          A spot takes one member, who must hold all of its qualifications. A required spot that is
          open shows as a gap.
        </Text>
      </Box>
      {fields.map(({ id }, index) => (
        <div className={classes.spot} key={id}>
          <TextField
            aria-label={`Spot ${index + 1} name`}
            control={control}
            name={`spots.${index}.label`}
            onBlur={() => suggestNeeds(index)}
            onKeyDown={({ key }) => key === 'Enter' && suggestNeeds(index)}
            placeholder="Name, such as Medic"
          />
          <QualificationPicker
            aria-label={`Spot ${index + 1} qualifications`}
            control={control}
            name={`spots.${index}.requiredQuals`}
            placeholder={spots[index]?.requiredQuals.length ? undefined : 'No qualification needed'}
          />
          <SwitchField
            aria-label={`Spot ${index + 1} required`}
            className={classes.required}
            control={control}
            label="Required"
            name={`spots.${index}.required`}
          />
          <IconButton
            disabled={fields.length === 1}
            icon={Trash2}
            label={`Remove spot ${index + 1}`}
            onClick={() => remove(index)}
          />
        </div>
      ))}
      <Button
        disabled={fields.length >= LIMITS.spotsPerShift}
        leftSection={<Plus />}
        mr="auto"
        onClick={() =>
          append({ label: '', requiredQuals: [], required: !getValues('isHomeShift') })
        }
        variant="light"
      >
        Add spot
      </Button>
    </Stack>
  );
}
