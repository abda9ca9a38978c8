import { screen, waitFor } from '@testing-library/react-native';

import { openApp } from '../phone';
import { anAssignee } from './duty';

export const remindedShiftIds = (phone) =>
  phone.notifications.scheduled.map(({ target }) => target.shiftId);

/** A member who holds June 12, on a phone that has scheduled its reminder. */
export async function aHolder() {
  const { department, member, spot } = await anAssignee({ requiresTradeApproval: false });
  const phone = await openApp(member);
  await waitFor(() => expect(remindedShiftIds(phone)).toEqual([spot.shiftId]));
  await screen.findByLabelText('Saturday 12, Day, 1 of 1 filled, yours');
  return { department, member, spot, phone };
}
