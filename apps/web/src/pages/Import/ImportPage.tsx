import { Button } from '@mantine/core';
import { Download, FileUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useHref } from 'react-router';

import { Page } from '@/components/templates';
import type { Upload } from '@/data/services/rosterImport';
import type { Imported } from '@rigseat/domain/admin';

import { FileStep } from './FileStep';
import { ImportedStep } from './ImportedStep';
import { ReviewStep } from './ReviewStep';

export function ImportPage(): ReactNode {
  const [upload, setUpload] = useState<Upload | null>(null);
  const [imported, setImported] = useState<Imported | null>(null);
  const blankRoster = useHref('/blank-roster.csv');

  function startOver(): void {
    setUpload(null);
    setImported(null);
  }

  const action = upload ? (
    <Button leftSection={<FileUp />} onClick={startOver} variant="default">
      Choose another file
    </Button>
  ) : (
    <Button component="a" download href={blankRoster} leftSection={<Download />} variant="default">
      Blank roster
    </Button>
  );

  return (
    <Page
      actions={action}
      description="Bring in the roster that you already keep. You see every change before it is made."
      title="Import"
    >
      {!upload && <FileStep onChoose={setUpload} />}
      {upload && !imported && <ReviewStep onDone={setImported} upload={upload} />}
      {imported && <ImportedStep imported={imported} />}
    </Page>
  );
}
