import { screen } from '@testing-library/react-native';

import { helpAlertsOf, markCalOut, theMorning } from '../scenes/help';
import { tap } from '../steps';

describe('at 05:30, when the medic calls in sick and the other medic has the EMT spot', () => {
  test('with a third medic free, the fourth tap sends the request', async () => {
    const { officer, member } = await theMorning();
    const amir = await member('Amir Darzi', 'medic');

    await markCalOut(officer);
    await tap('Send to 1 member');

    await screen.findByText('Sent to 1 member');
    expect(await helpAlertsOf(amir)).toMatchObject([{ title: 'Help needed: Medic' }]);
  });

  test('a plan that the schedule has overtaken is refused where it stands', async () => {
    const { officer, spots } = await theMorning();
    await markCalOut(officer);
    await tap('Find cover');
    await screen.findByText('Make the move');
    await officer.post(`/spots/${spots[1].id}/release`, {});

    await tap('Make the move');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The schedule just changed. Take another look.',
    );
  });
});
