import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppText, Card } from '@/components/atoms';
import { IconLine } from '@/components/molecules';
import { countOf, formatMoment, type ReportBody } from '@rigseat/domain';

type Props = { report: ReportBody; zone: string };

export function ReportCard({ report, zone }: Props): ReactNode {
  const { endAt, callCount, equipmentIssue, notes } = report;

  return (
    <Card>
      <IconLine icon={Clock} text={`Ended ${formatMoment(endAt, zone)}`} />
      <IconLine icon={Siren} text={countOf(callCount, 'call')} />
      {equipmentIssue && <IconLine icon={Wrench} text="Equipment issue" tone="warning" />}
      <Divider bold />
      <AppText selectable tone={notes ? 'text' : 'quiet'}>
        {notes || 'No notes'}
      </AppText>
    </Card>
  );
}
