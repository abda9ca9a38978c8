import { Button, Card, SimpleGrid, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { randomId } from '@mantine/hooks';
import '@mantine/dropzone/styles.layer.css';
import { BadgeCheck, Columns3, FileSpreadsheet, ShieldCheck } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';

import { IconAvatar } from '@/components/atoms';
import { InlineRefusal, SectionCard } from '@/components/molecules';
import type { Upload } from '@/data/services/rosterImport';
import { formatNumber } from '@/utils/formatNumber';
import { tooLarge } from '@rigseat/domain';
import { notARoster, ROSTER_LIMITS } from '@rigseat/domain/admin';

import classes from './styles.module.css';

type Props = { onChoose: (upload: Upload) => void };

const { megabytes, rows } = ROSTER_LIMITS;

export function FileStep({ onChoose }: Props): ReactNode {
  const [refusal, setRefusal] = useState<{ message: string } | null>(null);
  const openPicker = useRef<() => void>(null);

  function choose([file]: File[]): void {
    if (!file) return;
    if (file.size > megabytes * 1024 * 1024) {
      return setRefusal(tooLarge('A roster file', `${megabytes} MB`));
    }
    file.arrayBuffer().then(
      (bytes) => onChoose({ id: randomId(), name: file.name, bytes }),
      () => setRefusal(notARoster()),
    );
  }

  return (
    <>
      <InlineRefusal error={refusal} />
      <Card>
        <Dropzone
          activateOnClick={false}
          activateOnKeyboard={false}
          className={classes.drop}
          enablePointerEvents
          inputProps={{ 'aria-label': 'Roster file' }}
          multiple={false}
          onDrop={choose}
          onReject={() => setRefusal({ message: 'Drop one file at a time' })}
          openRef={openPicker}
          useFsAccessApi={false}
        >
          <Stack align="center" gap={6} py={40} ta="center">
            <IconAvatar icon={FileSpreadsheet} size={56} />
            <Text fw={600} mt="xs" size="lg">
              Drop your roster here
            </Text>
            <Text c="quiet">
              Excel (.xlsx), CSV or TSV, up to {megabytes} MB and {formatNumber(rows)} rows
            </Text>
            <Button mt="md" onClick={() => openPicker.current?.()}>
              Choose a file
            </Button>
          </Stack>
        </Dropzone>
      </Card>
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <SectionCard icon={Columns3} title="A row for each person">
          <Text c="quiet">
            Only a name is needed. Add an e-mail address for everyone who will use the app.
          </Text>
        </SectionCard>
        <SectionCard icon={BadgeCheck} title="Cards as you keep them">
          <Text c="quiet">
            List them in one cell, such as “FF/EMT-B”, or give each a column with an X or the day
            that it expires.
          </Text>
        </SectionCard>
        <SectionCard icon={ShieldCheck} title="Safe to do again">
          <Text c="quiet">
            Members are matched, and nobody is removed. No invitation goes out until you say so.
          </Text>
        </SectionCard>
      </SimpleGrid>
    </>
  );
}
