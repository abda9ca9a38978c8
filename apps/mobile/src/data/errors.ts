import { type Refusal, UNREACHABLE } from '@rigseat/domain';

/** The server answered with a reason. Its message is fit to show. */
export class Refused extends Error {
  override readonly name = 'Refused';
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: Refusal) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** No answer came from our server, so a write may or may not have been made. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor() {
    super(UNREACHABLE.message);
  }
}

/** Trying again would not help. An ended session, or a busy or broken server, is no verdict. */
export function isVerdict(error: unknown): error is Refused {
  return error instanceof Refused && error.status < 500 && ![401, 429].includes(error.status);
}

export function describeError(error: Error): string {
  const isOurs = error instanceof Refused || error instanceof Unreachable;
  return isOurs ? error.message : 'Something went wrong. Try again.';
}
