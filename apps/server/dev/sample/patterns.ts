import { formatTime } from '@rigseat/domain';

import type { Tx } from '../../src/db/transaction';
import { savePattern } from '../../src/features/patterns/savePattern';
import type { Caller } from '../../src/features/sessions/authenticate';
import { findOrAddStation } from '../../src/features/stations/queries';
import { saveTemplate } from '../../src/features/templates/saveTemplate';
import { shiftsOn } from './schedule';

/** A template and a daily pattern for each of the sample's shifts, so that more can be published. */
export async function addPatterns(tx: Tx, admin: Caller, today: string): Promise<void> {
  const { timezone } = tx.department;
  for (const { name, station, isHomeShift, spots, start } of shiftsOn(today, timezone)) {
    const hours = { startTime: formatTime(start, timezone), lengthMinutes: 12 * 60 };
    const template = await saveTemplate(tx, admin, { name, isHomeShift, spots, ...hours });
    await savePattern(tx, admin, {
      templateId: template.id,
      stationId: (await findOrAddStation(tx, station)).id,
      anchorDate: today,
      repeat: { kind: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7], everyWeeks: 1 },
      crews: [],
    });
  }
}
