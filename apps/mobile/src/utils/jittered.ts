// With the server's own delay and the call, a screen still follows within a second.
const MAX_WAIT_MS = 500;

type Jittered = { request(): void; cancel(): void };

/** Runs the task after a random wait, so that phones do not all call at once. A burst runs it once. */
export function jittered(task: () => void): Jittered {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    timer = undefined;
    task();
  }

  return {
    request() {
      timer ??= setTimeout(run, Math.random() * MAX_WAIT_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
