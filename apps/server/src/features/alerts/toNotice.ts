import type { Notice } from '@rigseat/domain';

import type { Delivery } from './deliveryQueries';

/** A phone schedules a reminder before its alert exists, so the event's key is the id where there is one. */
export function toNotice(
  { id, eventKey, title, body, shiftId }: Delivery,
  departmentId: string,
): Notice {
  return { id: eventKey ?? id, title, body, departmentId, shiftId };
}
