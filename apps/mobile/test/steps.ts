// What a member does with their thumb. Each step waits for its control to appear.
import { fireEvent, screen } from '@testing-library/react-native';

/** Presses a control once it is enabled. */
export async function tap(name, { role = 'button' } = {}) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openTab(label) {
  return tap(new RegExp(`^${label}`), { role: 'tab' });
}

/** From Month to Shift detail. The builders' default shift is "Day" on the 12th. */
export async function openShift({ day = 12, name = 'Day' } = {}) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^\\w+day ${day}, .* filled`)));
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name} · \\d\\d:`)));
}

export async function signIn({ email, password }) {
  await fillIn('E-mail', email);
  await fillIn('Password', password);
  await tap('Sign in');
}
