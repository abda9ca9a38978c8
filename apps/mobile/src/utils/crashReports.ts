import { Refused, Unreachable } from '@/data/errors';
import type { CrashReporter } from '@/services/types';

/** An error's message can quote anything, so only its kind and its place in the code are kept. */
export function withoutMemberData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);

  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));

  const report = new Error(thrown.name);
  report.stack = [thrown.name, ...frames].join('\n');
  return report;
}

export function reportError(reporter: CrashReporter, thrown: unknown): void {
  // These are no faults of the app. The client reports the calls that the server failed.
  if (thrown instanceof Refused || thrown instanceof Unreachable) return;
  send(reporter, withoutMemberData(thrown));
}

type FailedCall = { method: string; url: string; status: number };

/** Reports a call as, say, "POST /spots/:id/assign answered 500". */
export function reportFailedCall(reporter: CrashReporter, call: FailedCall): void {
  const route = call.url
    .replace(/\?.*/, '')
    .split('/')
    .map((part) => (/^[a-z-]*$/.test(part) ? part : ':id'))
    .join('/');
  send(reporter, new Error(`${call.method.toUpperCase()} ${route} answered ${call.status}`));
}

function send(reporter: CrashReporter, report: Error): void {
  try {
    reporter.recordError(report);
  } catch {
    // A broken reporter must not become the member's problem.
  }
}
