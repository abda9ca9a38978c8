import { aDepartment, at, world } from '../../../../test/harness';

const JUNE = { from: '2027-06-01', to: '2027-06-30' };
export const MAY = { from: '2027-05-01', to: '2027-05-31' };

/** Reads reports as this officer, for June unless the query gives other days. */
export function readerFor(officer) {
  return async (name, query = {}) =>
    (
      await officer
        .get(`/reports/${name}`)
        .query({ ...JUNE, ...query })
        .expect(200)
    ).body;
}

/** A department with its admin, Dana, and one member, June. */
export async function aRoster(settings = {}, details = {}) {
  const department = await aDepartment(settings);
  const admin = await department.admin({ displayName: 'Dana' });
  const june = await department.member({ displayName: 'June', ...details });
  const download = (name, format, query = {}) =>
    admin
      .get(`/reports/${name}/download`)
      .query({ ...JUNE, ...query, format })
      .responseType('blob');
  return { department, admin, june, read: readerFor(admin), download };
}

export function clockIn(member, spot, time) {
  world.setTime(time);
  return member.post(`/spots/${spot.id}/clock-in`).expect(200);
}

export function fileReport(member, spot, time, details = {}) {
  world.setTime(time);
  const report = { endAt: at(time), callCount: 0, notes: '', equipmentIssue: false, ...details };
  return member.post(`/spots/${spot.id}/report`, report).expect(200);
}

/** The member holds, works and reports 07:00 to 19:00. */
export async function workDay(department, member, day, report = {}) {
  const [start, end] = [`${day} 07:00`, `${day} 19:00`];
  const spot = await department.spotHeldBy(member, { start, end });
  await clockIn(member, spot, start);
  await fileReport(member, spot, end, report);
  return spot;
}

/** "Change 1", "Change 2" and so on, all at one time in June. */
export function fillHistory(department, count, reason = null) {
  return world.services.pool.query(
    `insert into history (department_id, at, summary, reason)
     select $1, $2, 'Change ' || n, $3 from generate_series(1, $4) as n`,
    [department.id, at('2027-06-01 09:00'), reason, count],
  );
}
