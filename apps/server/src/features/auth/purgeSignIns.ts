import type { Services } from '../../services';
import { deleteEndedSignIns } from './purgeQueries';

export function purgeSignIns({ db, clock }: Services): Promise<void> {
  return deleteEndedSignIns(db, clock.now());
}
