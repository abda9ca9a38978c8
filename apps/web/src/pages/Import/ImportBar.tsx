import { Box, Button, Card, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { InlineRefusal } from '@/components/molecules';
import { countOf } from '@rigseat/domain';
import { describeTally, type RosterPreview, tallyImport } from '@rigseat/domain/admin';

import classes from './styles.module.css';
import { Working } from './Working';

type Props = {
  preview: RosterPreview;
  isReading: boolean;
  isImporting: boolean;
  error: Error | null;
  onImport: () => void;
};

function Summary({ preview: { members, problems } }: Pick<Props, 'preview'>): ReactNode {
  const losing = members.filter(({ losesQualification }) => losesQualification).length;
  const noted = members.filter(({ notes }) => notes.length > 0).length;
  if (problems.length > 0) {
    return (
      <div role="status">
        <Text c="danger" fw={600}>
          {countOf(problems.length, 'problem')} to settle first
        </Text>
        <Text c="quiet" size="sm" visibleFrom="xs">
          Correct the guesses, leave those rows out, or mend the file and choose it again.
        </Text>
      </div>
    );
  }
  return (
    <div role="status">
      <Text fw={600}>{describeTally(tallyImport(members))}</Text>
      {noted > 0 && (
        <Text c="warning" size="sm">
          See “Worth a look” for {countOf(noted, 'row')} before you import.
        </Text>
      )}
      {losing > 0 && (
        <Text c="warning" size="sm">
          {countOf(losing, 'member')} will lose a qualification that the file leaves out.
        </Text>
      )}
    </div>
  );
}

export function ImportBar({ preview, isReading, isImporting, error, onImport }: Props): ReactNode {
  const { added, changed } = tallyImport(preview.members);
  const members = countOf(added + changed, 'member');
  const canImport = preview.problems.length === 0 && added + changed > 0;

  return (
    <Card className={classes.bar} padding="md">
      <Stack gap="sm">
        <InlineRefusal error={error} />
        <Group gap="sm">
          <Box flex="1 1 9rem" miw={0}>
            {isImporting || isReading ? (
              <Working label={isImporting ? `Importing ${members}` : 'Reading it again'} />
            ) : (
              <Summary preview={preview} />
            )}
          </Box>
          <Button disabled={!canImport || isReading} loading={isImporting} onClick={onImport}>
            Import {canImport && members}
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}
