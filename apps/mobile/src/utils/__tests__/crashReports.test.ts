import { reportError, reportFailedCall, withoutMemberData } from '../crashReports';

test('a report keeps the kind of error and its frames, and drops the message', () => {
  const error = new TypeError('Rosa Okafor\n  at rosa@example.org');
  error.stack = `TypeError: ${error.message}\n    at CrewList (index.bundle:1:200)`;

  const { message, stack } = withoutMemberData(error);

  expect({ message, stack }).toEqual({
    message: 'TypeError',
    stack: 'TypeError\n    at CrewList (index.bundle:1:200)',
  });
});

test('a thrown string is not quoted', () => {
  expect(withoutMemberData('rosa@example.org').message).toBe('Thrown string');
});

test('a failed call is reported without its query', () => {
  const recordError = jest.fn();

  reportFailedCall({ recordError }, { method: 'get', url: '/members?search=rosa', status: 502 });

  expect(recordError).toHaveBeenCalledWith(new Error('GET /members answered 502'));
});

test('a reporter that throws goes unnoticed', () => {
  const recordError = () => {
    throw new Error('Crashlytics is down');
  };

  expect(() => reportError({ recordError }, new Error('Any'))).not.toThrow();
});
