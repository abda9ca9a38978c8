import { Button, Text } from '@mantine/core';
import { BadgeCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import type { QualificationChoice } from '@rigseat/domain/admin';

import { ChoiceList } from './ChoiceList';
import type { Review } from './review';

// An option's value has to be text.
function asValue(choice: QualificationChoice): string {
  return JSON.stringify(choice);
}

export function QualificationsCard({ preview, corrections, onCorrect }: Review): ReactNode {
  const { qualifications } = useSession().department;
  const options = [
    ...qualifications.map(({ key, name }) => ({ value: asValue({ key }), label: name })),
    { value: asValue('add'), label: 'Add as new' },
    { value: asValue('skip'), label: 'Skip' },
  ];

  const chosen = new Map(Object.entries(corrections.qualifications ?? {}));
  const choices = preview.qualifications.map((term) => {
    const choice = chosen.get(term.text) ?? term.choice;
    return {
      label: term.text,
      value: choice && asValue(choice),
      onChange: (value: string) =>
        onCorrect({
          qualifications: { ...corrections.qualifications, [term.text]: JSON.parse(value) },
        }),
    };
  });
  const undecided = choices.filter(({ value }) => value === null).length;

  return (
    <SectionCard description="Check what each name means" icon={BadgeCheck} title="Qualifications">
      {choices.length > 0 ? (
        <ChoiceList choices={choices} options={options} />
      ) : (
        <Text c="warning">None was found. If a column holds them, say so under Columns.</Text>
      )}
      {undecided > 1 && (
        <Button onClick={() => onCorrect({ skipsUnknownQualifications: true })} variant="light">
          Skip the other {undecided}
        </Button>
      )}
    </SectionCard>
  );
}
