import { screen } from '@testing-library/react-native';

import { openApp } from '../phone';
import { aDepartment, server } from '../server';
import { fillIn, tap } from '../steps';

/** A member who holds June 12, 07:00 to 19:00. */
export async function anAssignee(settings) {
  const department = await aDepartment(settings);
  const member = await department.member();
  const spot = await department.spot({ assigneeId: member.id });
  return { department, member, spot };
}

/** The same member, clocked in, with the app open ten minutes after the shift. */
export async function aReportDue() {
  const { department, member, spot } = await anAssignee();
  await server.setTime('2027-06-12 06:50');
  await member.post(`/spots/${spot.id}/clock-in`);
  await server.setTime('2027-06-12 19:10');
  return { department, member, phone: await openApp(member), url: `/spots/${spot.id}/report` };
}

export async function typeReport(callCount = '3') {
  await tap('File report');
  await fillIn('Call count', callCount);
  await fillIn('Notes', 'Brush fire on Route 9');
}

export async function submitOffline(phone) {
  await screen.findByText('File report');
  phone.network.goOffline();
  await typeReport();
  await tap('Submit');
  await tap('Done');
}
