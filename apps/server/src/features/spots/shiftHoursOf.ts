import type { Hours } from '@rigseat/domain';

import type { SpotRow } from './queries';

export function shiftHoursOf(spot: SpotRow): Hours {
  return { start: spot.shiftStart, end: spot.shiftEnd };
}
