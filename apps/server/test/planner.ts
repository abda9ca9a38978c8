import { inDepartment } from '../src/db/transaction';
import { findOrAddStation } from '../src/features/stations/queries';
import { aDepartment, world } from './harness';

const daily = { kind: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7], everyWeeks: 1 };

/** A department, with an admin who makes templates and patterns and publishes them. */
export async function aPlanner(settings = {}) {
  const department = await aDepartment(settings);
  const admin = await department.admin();
  const post = async (path, body) => (await admin.post(path, body).expect(200)).body;

  /** 07:00 to 07:00, with one required spot that needs no qualification. */
  function template({ spots = [{}], ...details } = {}) {
    return post('/templates', {
      name: 'Duty',
      startTime: '07:00',
      lengthMinutes: 24 * 60,
      isHomeShift: false,
      spots: spots.map((spot) => ({ label: 'Crew', requiredQuals: [], required: true, ...spot })),
      ...details,
    });
  }

  /** Daily at Station 1. A crew is a list of members, in the order of the template's spots. */
  async function pattern(of, { station = 'Station 1', crews = [], ...details } = {}) {
    const { id: stationId } = await inDepartment(
      world.services,
      { departmentId: department.id },
      (tx) => findOrAddStation(tx, station),
    );
    return post('/patterns', {
      templateId: of.id,
      stationId,
      anchorDate: '2027-01-01',
      repeat: daily,
      crews: crews.map((members, offsetDays) => ({
        name: 'ABC'[offsetDays],
        offsetDays,
        seats: members.map(({ id }, index) => ({ spotId: of.spots[index].id, memberId: id })),
      })),
      ...details,
    });
  }

  /** Returns the outcome. */
  async function publish(from, to, options = {}) {
    const { id } = await post('/publications', { from, to, ...options });
    await world.runJobs();
    return (await admin.get(`/publications/${id}`)).body.outcome;
  }

  return {
    department,
    admin,
    template,
    pattern,
    publish,
    preview: (from, to, options = {}) => post('/publications/preview', { from, to, ...options }),
    shiftsIn: async (month) => (await admin.get(`/months/${month}`).expect(200)).body.shifts,
  };
}
