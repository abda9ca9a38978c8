import { notificationsSlice, sheetTextGone, sheetTextTyped } from '../notifications';
import { sessionEnded } from '../session';

test('typed text is still counted after a session ended over an open sheet', () => {
  const actions = [sheetTextTyped(), sessionEnded(), sheetTextGone(), sheetTextTyped()];

  const state = actions.reduce(notificationsSlice.reducer, undefined);

  expect(state.sheetsWithText).toBe(1);
});
