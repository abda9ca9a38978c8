import { aDepartment } from '../../../../test/harness';

/** June 12, 07:00 to 19:00: Cal is the medic, and June, a medic too, has the EMT's seat. Wes, an EMT, is off. */
export async function anAmbulance(settings = {}) {
  const department = await aDepartment(settings);
  const officer = await department.officer({ displayName: 'Rosa' });
  const cal = await department.member({ displayName: 'Cal', qualifications: ['emt', 'medic'] });
  const june = await department.member({ displayName: 'June', qualifications: ['emt', 'medic'] });
  const wes = await department.member({ displayName: 'Wes', qualifications: ['emt'] });
  const { spots } = await department.shift({
    spots: [
      { label: 'Medic', requiredQuals: ['medic'], assigneeId: cal.id },
      { label: 'EMT', requiredQuals: ['emt'], assigneeId: june.id },
    ],
  });
  return { department, officer, cal, june, wes, medicSpot: spots[0], emtSpot: spots[1] };
}

export async function anAmbulanceWithoutItsMedic() {
  const ambulance = await anAmbulance();
  await ambulance.officer.post(`/spots/${ambulance.medicSpot.id}/mark-out`).expect(200);
  return ambulance;
}
