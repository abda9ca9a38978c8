import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { useToday } from '@/hooks/useToday';
import { dateSchema, monthOf, monthSchema } from '@rigseat/domain';

import { NotFoundPage } from '../Errors/NotFoundPage';
import { DayView } from './DayView';
import { MonthView } from './MonthView';

export function SchedulePage(): ReactNode {
  const today = useToday();
  const { monthOrDate = monthOf(today) } = useParams();

  if (monthSchema.safeParse(monthOrDate).success) return <MonthView month={monthOrDate} />;
  if (dateSchema.safeParse(monthOrDate).success) return <DayView date={monthOrDate} />;
  return <NotFoundPage />;
}
