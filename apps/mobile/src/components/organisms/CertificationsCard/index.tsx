import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppText, Card, Pill, type Status } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useToday } from '@/hooks/time/useNow';
import {
  countOf,
  daysBetween,
  expiresSoon,
  formatDate,
  type MyCertifications,
} from '@rigseat/domain';

type Certification = MyCertifications['certifications'][number];

function describeExpiry(
  { expiresOn, needsCertification }: Certification,
  today: string,
): { text: string; status: Status } {
  const valid: Status = { label: 'Valid', tone: 'success' };
  if (!expiresOn && !needsCertification) return { text: 'No expiry', status: valid };
  if (!expiresOn) return { text: 'Nothing on file', status: { label: 'Missing', tone: 'danger' } };

  const date = formatDate(expiresOn, 'withYear');
  const days = daysBetween(today, expiresOn);
  if (days < 0) return { text: `Expired ${date}`, status: { label: 'Expired', tone: 'danger' } };

  const label = days === 0 ? 'Last day' : `${countOf(days, 'day')} left`;
  return {
    text: `Expires ${date}`,
    status: expiresSoon(expiresOn, today) ? { label, tone: 'warning' } : valid,
  };
}

export function CertificationsCard({ certifications }: MyCertifications): ReactNode {
  const today = useToday();

  return (
    <Card gap="sm">
      {certifications.map((certification) => {
        const { text, status } = describeExpiry(certification, today);
        return (
          <Fragment key={certification.qualification}>
            <ListRow subtitle={text} title={certification.name} trailing={<Pill {...status} />} />
            <Divider bold />
          </Fragment>
        );
      })}
      <AppText tone="quiet" variant="caption">
        {certifications.length === 0
          ? 'You have none on file. Your department can add them.'
          : 'Your department keeps these up to date.'}
      </AppText>
    </Card>
  );
}
