import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { AppText, Card, Pill, Row, type Status } from '@/components/atoms';
import { IconLine } from '@/components/molecules';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { DraftSummary } from '@/store/slices/drafts';
import { describeSpot } from '@rigseat/domain';

type Props = { draft: DraftSummary };

function statusOf({ submitted, refusal }: DraftSummary): Status {
  if (submitted) return { label: 'Waiting to send', tone: 'warning' };
  if (refusal) return { label: 'Not filed', tone: 'danger' };
  return { label: 'Draft', tone: 'quiet' };
}

/** A report that is still only on this phone. */
export function DraftCard({ draft }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { spot, clockedInAt, timezone, refusal } = draft;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('ReportForm', { spot, clockedInAt })}>
      <Row spread wrap>
        <AppText variant="strong">Unsent report</AppText>
        <Pill {...statusOf(draft)} />
      </Row>
      <AppText tone="quiet" variant="caption">
        {describeSpot(spot, timezone)}
      </AppText>
      {refusal !== null && <IconLine icon={CircleAlert} text={refusal} tone="danger" />}
    </Card>
  );
}
