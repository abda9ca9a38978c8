import { createTapRelay } from '../tapRelay';

const target = { departmentId: 'cedar-hollow', shiftId: 'night' };

test('a tap that comes before the app listens waits for it', () => {
  const relay = createTapRelay();
  const handler = jest.fn();

  relay.report('alert-1', target);
  relay.subscribe(handler);

  expect(handler.mock.calls).toEqual([[target]]);
});

test('a tap that the system reports twice is passed on once', () => {
  const relay = createTapRelay();
  const handler = jest.fn();
  relay.subscribe(handler);

  relay.report('alert-1', target);
  relay.report('alert-1', target);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a later listener does not get the tap that opened the app', () => {
  const relay = createTapRelay();
  const laterHandler = jest.fn();
  relay.report('alert-1', target);
  const unsubscribe = relay.subscribe(jest.fn());

  unsubscribe();
  relay.subscribe(laterHandler);

  expect(laterHandler).not.toHaveBeenCalled();
});
