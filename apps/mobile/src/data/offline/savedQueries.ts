import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import {
  addMonths,
  alertPageSchema,
  assignmentListSchema,
  assignmentPageSchema,
  departmentSchema,
  gapListSchema,
  monthHoursSchema,
  monthScheduleSchema,
  myCertificationsSchema,
  prefsSchema,
  stationListSchema,
  timeAwayListSchema,
  tradeListSchema,
} from '@rigseat/domain';

import { pagesOf } from '../paging';
import { queryKeys } from '../queryKeys';

const MONTHS_BACK = 1;
const MONTHS_AHEAD = 3;

/** The queries that stay readable after a restart, each with the shape that it must come back in. */
const savedQueries: { key: QueryKey; schema: z.ZodType }[] = [
  { key: queryKeys.department, schema: departmentSchema },
  { key: queryKeys.stations, schema: stationListSchema },
  { key: queryKeys.months, schema: monthScheduleSchema },
  { key: queryKeys.upcomingShifts, schema: assignmentListSchema },
  { key: queryKeys.pastShifts, schema: pagesOf(assignmentPageSchema) },
  { key: queryKeys.monthHours, schema: monthHoursSchema },
  { key: queryKeys.myTrades, schema: tradeListSchema },
  { key: queryKeys.giveaways, schema: tradeListSchema },
  { key: queryKeys.approvals, schema: tradeListSchema },
  { key: queryKeys.alerts, schema: pagesOf(alertPageSchema) },
  { key: queryKeys.prefs, schema: prefsSchema },
  { key: queryKeys.certifications, schema: myCertificationsSchema },
  { key: queryKeys.timeAway, schema: timeAwayListSchema },
  { key: queryKeys.gaps, schema: gapListSchema },
];

export function findSavedSchema(queryKey: QueryKey): z.ZodType | undefined {
  return savedQueries.find(({ key }) => partialMatchKey(queryKey, key))?.schema;
}

export function isSavedMonth(month: string, thisMonth: string): boolean {
  return addMonths(thisMonth, -MONTHS_BACK) <= month && month <= addMonths(thisMonth, MONTHS_AHEAD);
}
