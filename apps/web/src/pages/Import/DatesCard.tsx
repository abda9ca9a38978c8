import { SegmentedControl } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';
import { formatDate } from '@rigseat/domain';
import type { DateOrder } from '@rigseat/domain/admin';

import type { Review } from './review';

const ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
];

export function DatesCard({ preview, corrections, onCorrect }: Review): ReactNode {
  if (!preview.dateExample) return null;
  const { text, date } = preview.dateExample;
  const meaning = date ? formatDate(date, 'withYear') : 'no date in this order';

  return (
    <SectionCard description={`${text} is ${meaning}`} icon={CalendarDays} title="Dates">
      <SegmentedControl
        aria-label="Order of dates"
        data={ORDERS}
        onChange={(dateOrder) => onCorrect({ dateOrder })}
        value={corrections.dateOrder ?? preview.dateOrder}
      />
    </SectionCard>
  );
}
