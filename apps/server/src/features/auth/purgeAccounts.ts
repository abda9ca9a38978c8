import type { Services } from '../../services';
import { deleteEndedSignIns } from './purgeQueries';

export function purgeAccounts({ db, clock }: Services): Promise<void> {
  return deleteEndedSignIns(db, clock.now());
}
