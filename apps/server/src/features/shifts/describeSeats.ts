import { describeNeeds, listOf } from '@rigseat/domain';
import type { SpotNeeds } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';

/** "Driver (Engineer) and Rider (anyone, optional)" */
export function describeSeats(tx: Tx, seats: SpotNeeds[]): string {
  return listOf(
    seats.map((seat) => {
      const needs = describeNeeds(seat, tx.department) || 'anyone';
      return `${seat.label} (${needs}${seat.required ? '' : ', optional'})`;
    }),
  );
}
