import { jittered } from '../jittered';

jest.useFakeTimers();

test('a burst of requests runs the task once, within a second', () => {
  const task = jest.fn();
  const { request } = jittered(task);

  request();
  request();
  jest.advanceTimersByTime(1000);

  expect(task).toHaveBeenCalledTimes(1);
});

test('two phones that hear of a change together do not call together', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.1).mockReturnValueOnce(0.9);
  const task = jest.fn();

  jittered(task).request();
  jittered(task).request();
  jest.advanceTimersByTime(300);

  expect(task).toHaveBeenCalledTimes(1);
});
