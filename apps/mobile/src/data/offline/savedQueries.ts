import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import { departmentSchema, monthScheduleSchema, stationListSchema } from '@rigseat/domain';

import { queryKeys } from '../queryKeys';

/** The queries that stay readable after a restart, each with the shape that it must come back in. */
const savedQueries: { key: QueryKey; schema: z.ZodType }[] = [
  { key: queryKeys.department, schema: departmentSchema },
  { key: queryKeys.stations, schema: stationListSchema },
  { key: queryKeys.months, schema: monthScheduleSchema },
];

export function findSavedSchema(queryKey: QueryKey): z.ZodType | undefined {
  return savedQueries.find(({ key }) => partialMatchKey(queryKey, key))?.schema;
}
