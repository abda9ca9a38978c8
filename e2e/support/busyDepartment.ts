import { addDays, localDate, monthOf } from '@rigseat/domain';

import { withDatabase, ZONE } from './operator';

export const FORMULA = '=1+1';
export const SCRIPT = '<script>alert(1)</script>';

async function addPattern({ admin }, member) {
  const template = await admin.post('/templates', {
    name: SCRIPT,
    startTime: '07:00',
    lengthMinutes: 720,
    isHomeShift: false,
    spots: [{ label: 'Medic', requiredQuals: ['medic'], required: true }],
  });
  const station = await admin.post('/stations', { name: SCRIPT });
  return admin.post('/patterns', {
    templateId: template.id,
    stationId: station.id,
    anchorDate: '2020-01-01',
    repeat: { kind: 'rotation', cycle: '100' },
    crews: [
      { name: 'A', offsetDays: 0, seats: [{ spotId: template.spots[0].id, memberId: member.id }] },
    ],
  });
}

/** Gives every page something to show, under names and notes that must stay text. */
export async function makeBusy(rigseat, department) {
  const { admin } = department;
  const member = await department.member({ displayName: FORMULA });
  const pattern = await addPattern(department, member);

  async function takeSpot(startsInHours) {
    const { spots } = await department.shift({ startsInHours, name: SCRIPT });
    await member.post(`/spots/${spots[0].id}/assign`);
    return spots[0];
  }

  const worked = await takeSpot(-1);
  await member.post(`/spots/${worked.id}/clock-in`);
  await member.post(`/spots/${worked.id}/report`, {
    endAt: worked.end,
    callCount: 2,
    notes: SCRIPT,
    equipmentIssue: true,
  });

  // No call gives out a spot that has ended, and a missed clock-in needs one.
  const missed = await department.shift({ startsInHours: -24, name: SCRIPT });
  await withDatabase(rigseat, (db) =>
    db
      .updateTable('spots')
      .set({ assigneeId: member.id })
      .where('shiftId', '=', missed.id)
      .execute(),
  );

  const offered = await takeSpot(48);
  await member.post('/trades', { spotId: offered.id });

  const day = localDate(worked.start, ZONE);
  await admin.put(`/members/${member.id}/certifications`, {
    certifications: [{ qualification: 'medic', expiresOn: addDays(day, 9) }],
  });
  await admin.post('/qualifications', { name: SCRIPT });
  await admin.post('/tracker/keys', { name: SCRIPT });
  const publication = await admin.post('/publications', {
    from: addDays(day, 5),
    to: addDays(day, 14),
  });

  return {
    day,
    month: monthOf(day),
    days: `from=${addDays(day, -2)}&to=${addDays(day, 14)}`,
    pattern,
    publication,
  };
}
