import { addTime, DAY } from '@rigseat/domain';

import type { Services } from '../../services';
import { deleteOlderThan } from './queries';

const KEPT_FOR = 90 * DAY;

/** Old alerts, and the help requests and time away that ended as long ago. */
export function purgeAlerts({ db, clock }: Services): Promise<void> {
  return deleteOlderThan(db, addTime(clock.now(), -KEPT_FOR));
}
