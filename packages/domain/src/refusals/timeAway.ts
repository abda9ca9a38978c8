import type { Reason } from './codes';
import { faultyField } from './general';

export function dayHasPassed(): Reason {
  return faultyField('lastDay', 'That day has already passed');
}
