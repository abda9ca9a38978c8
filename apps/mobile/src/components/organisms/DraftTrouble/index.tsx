import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Card, Column } from '@/components/atoms';
import { IconLine } from '@/components/molecules';
import { useStoreSelector } from '@/store';

type Props = { refusal: string | null };

const NOT_ON_DISK = "This phone can't save your report. Keep Rigseat open until it is filed.";

export function DraftTrouble({ refusal }: Props): ReactNode {
  const isOnDisk = useStoreSelector((state) => state.drafts.isOnDisk);
  if (refusal === null && isOnDisk) return null;

  return (
    <Card>
      <Column accessible aria-live="polite" role="alert">
        {refusal !== null && (
          <IconLine icon={CircleAlert} text={`Not filed: ${refusal}`} tone="danger" />
        )}
        {!isOnDisk && <IconLine icon={CircleAlert} text={NOT_ON_DISK} tone="danger" />}
      </Column>
    </Card>
  );
}
