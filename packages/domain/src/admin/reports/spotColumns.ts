import { z } from 'zod';

import { momentSchema, type ReportColumn } from './report';

/** How the reports that have a row for each spot name it. */
export const reportSpotSchema = z.object({
  start: momentSchema,
  station: z.string(),
  shiftName: z.string(),
  label: z.string(),
});

export const spotColumns: ReportColumn<z.infer<typeof reportSpotSchema>>[] = [
  { key: 'start', heading: 'Start', kind: 'moment' },
  { key: 'station', heading: 'Station', kind: 'text' },
  { key: 'shiftName', heading: 'Shift', kind: 'text' },
  { key: 'label', heading: 'Spot', kind: 'text' },
];
