import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { IconLine } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useToday } from '@/hooks/time/useNow';
import { formatDate, type HelpPreview, toWallClock } from '@rigseat/domain';

type Props = NonNullable<HelpPreview['lastRequest']>;

export function LastRequestNote({ officerName, sentAt }: Props): ReactNode {
  const { date, time } = toWallClock(sentAt, useDepartment().timezone);
  const day = date === useToday() ? '' : `on ${formatDate(date, 'monthAndDay')} `;
  return (
    <IconLine icon={Send} text={`${officerName} sent a request ${day}at ${time}`} tone="success" />
  );
}
