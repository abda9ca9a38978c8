import { countOf, notFound, type Station } from '@rigseat/domain';
import { nameTaken, stationNameUsedBefore, stillInUse } from '@rigseat/domain/admin';

import { refuseDuplicate } from '../../db/refuseDuplicate';
import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { countUpcomingShiftsAt, findOrAddStation, listStations, updateStation } from './queries';

export async function addStation(tx: Tx, caller: Caller, name: string): Promise<Station> {
  const existing = await listStations(tx);
  const station = await findOrAddStation(tx, name);
  if (existing.some(({ id }) => id === station.id)) {
    throw new Refused(nameTaken('station'));
  }

  recordHistory(tx, { actorId: caller.memberId, summary: `Added the station ${name}` });
  return station;
}

export async function renameStation(
  tx: Tx,
  caller: Caller,
  id: string,
  name: string,
): Promise<Station> {
  const station = await getStation(tx, id);
  if (station.name === name) return station;

  await refuseDuplicate(updateStation(tx, id, { name }), stationNameUsedBefore());
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Renamed the station ${station.name} to ${name}`,
  });
  return { id, name };
}

export async function removeStation(tx: Tx, caller: Caller, id: string): Promise<void> {
  const { name } = await getStation(tx, id);

  // The update comes first, because it waits for a shift that is being added there.
  await updateStation(tx, id, { removedAt: tx.now });
  const upcoming = await countUpcomingShiftsAt(tx, id);
  if (upcoming > 0) throw new Refused(stillInUse(name, [countOf(upcoming, 'upcoming shift')]));

  recordHistory(tx, { actorId: caller.memberId, summary: `Removed the station ${name}` });
}

async function getStation(tx: Tx, id: string): Promise<Station> {
  const station = (await listStations(tx)).find((each) => each.id === id);
  if (!station) throw new Refused(notFound('station'));
  return station;
}
