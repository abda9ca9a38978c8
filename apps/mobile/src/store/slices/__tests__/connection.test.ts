import { connectionSlice, retryStarted, serverAnswered, signalLost } from '../connection';

const answer = serverAnswered({ clockOffsetMs: 0 });
const after = (...actions) => actions.reduce(connectionSlice.reducer, undefined);

test('an answer that was on its way when the signal went leaves the app offline', () => {
  expect(after(signalLost(), answer).isOnline).toBe(false);
});

test('an answer to a retry brings the app back, whatever the system last said', () => {
  expect(after(signalLost(), retryStarted(), answer).isOnline).toBe(true);
});

test("a slow answer does not move the app's clock", () => {
  expect(after(serverAnswered({ clockOffsetMs: -2000 })).clockOffsetMs).toBe(0);
});
