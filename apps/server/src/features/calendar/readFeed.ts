import ical, { type ICalEventData } from 'ical-generator';

import { addTime, DAY, notFound } from '@rigseat/domain';

import { inDepartment, type Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Services } from '../../services';
import { listMemberships } from '../sessions/queries';
import { listSpotsEndingAfter } from '../spots/queries';
import { findLink } from './queries';

const PAST_SHOWN = 90 * DAY;
const REFRESH_SECONDS = 3600;

export async function readFeed(services: Services, token: string): Promise<string> {
  const link = await findLink(services.db, 'token', token);
  if (!link) throw new Refused(notFound('calendar'));

  const calendar = ical({
    name: 'Rigseat shifts',
    prodId: '//Rigseat//Shifts//EN',
    ttl: REFRESH_SECONDS,
  });
  for (const membership of await listMemberships(services.db, link.accountId)) {
    calendar.events(
      await inDepartment(services, membership, (tx) => listEvents(tx, membership.memberId)),
    );
  }
  return calendar.toString();
}

// In UTC: given a zone, ical-generator writes the wrong hour.
async function listEvents(tx: Tx, memberId: string): Promise<ICalEventData[]> {
  const spots = await listSpotsEndingAfter(tx, memberId, addTime(tx.now, -PAST_SHOWN));
  return spots.map((spot) => ({
    id: spot.id,
    stamp: new Date(tx.now),
    start: new Date(spot.start),
    end: new Date(spot.end),
    summary: `${spot.shiftName} · ${spot.label}`,
    location: spot.station,
    description: spot.isHomeShift ? `${tx.department.name}, on call from home` : tx.department.name,
  }));
}
