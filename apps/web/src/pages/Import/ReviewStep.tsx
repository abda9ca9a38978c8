import { Button, Card, Stack } from '@mantine/core';
import { FileWarning } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { EmptyState, UnsavedGuard } from '@/components/molecules';
import { refusalCodeOf } from '@/data/client';
import type { Upload } from '@/data/services/rosterImport';
import { useImportRoster, useRosterPreview } from '@/hooks/rosterImport/useRosterImport';
import type { Corrections, Imported } from '@rigseat/domain/admin';

import { ColumnsCard } from './ColumnsCard';
import { DatesCard } from './DatesCard';
import { ImportBar } from './ImportBar';
import { PreviewRows } from './PreviewRows';
import { QualificationsCard } from './QualificationsCard';
import classes from './styles.module.css';
import { RolesCard, StatusesCard } from './WordCards';
import { Working } from './Working';

type Props = { upload: Upload; onDone: (imported: Imported) => void };

const FAULTS_OF_THE_FILE: unknown[] = ['unreadable_file', 'too_large'];

export function ReviewStep({ upload, onDone }: Props): ReactNode {
  const [corrections, setCorrections] = useState<Corrections>({});
  const importing = useImportRoster();
  const reading = useRosterPreview({ upload, corrections }, !importing.isPending);
  const preview = reading.data;

  if (reading.error) {
    const mayPass = !FAULTS_OF_THE_FILE.includes(refusalCodeOf(reading.error));
    return (
      <div role="alert">
        <EmptyState
          actions={mayPass && <Button onClick={() => reading.refetch()}>Try again</Button>}
          description={reading.error.message}
          icon={FileWarning}
          title={`${upload.name} was not read`}
          tone="danger"
        />
      </div>
    );
  }
  if (!preview) {
    return (
      <Card>
        <Working label={`Reading ${upload.name}`} />
      </Card>
    );
  }

  const review = {
    preview,
    corrections,
    onCorrect: (more: Corrections) => setCorrections({ ...corrections, ...more }),
  };
  const request = { upload, corrections, fingerprint: preview.fingerprint };

  return (
    <>
      {Object.keys(corrections).length > 0 && <UnsavedGuard />}
      <div className={classes.review} inert={importing.isPending}>
        <Stack>
          <QualificationsCard {...review} />
          <DatesCard {...review} />
          <StatusesCard {...review} />
          <ColumnsCard {...review} fileName={upload.name} />
          <RolesCard {...review} />
        </Stack>
        <PreviewRows {...review} />
      </div>
      <ImportBar
        error={importing.error}
        isImporting={importing.isPending}
        isReading={reading.isFetching}
        onImport={() => importing.mutate(request, { onSuccess: onDone })}
        preview={preview}
      />
    </>
  );
}
