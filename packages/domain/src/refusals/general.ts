import type { Refusal } from '../api/refusal';
import type { Reason } from './codes';

/** What the phone and the website say when the server gives no answer. */
export const UNREACHABLE: Refusal = {
  code: 'unreachable',
  message: "Can't reach Rigseat. Check your connection and try again.",
};

export function malformedRequest(): Reason {
  return { code: 'malformed_request', message: 'The request could not be read. Send valid JSON.' };
}

export function notSignedIn(): Reason {
  return { code: 'not_signed_in', message: 'Sign in to continue.' };
}

export function wrongRole(role: 'officer' | 'admin'): Reason {
  return { code: 'wrong_role', message: `Only an ${role} can do this` };
}

export function notFound(thing: string): Reason {
  return { code: 'not_found', message: `That ${thing} was not found` };
}

export function tooLarge(thing: string, limit: string): Reason {
  return { code: 'too_large', message: `${thing} can be at most ${limit}` };
}

/** `fields` holds a message for each value at fault. */
export function invalidInput(fields: Record<string, string>): Reason {
  const faults = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return { code: 'invalid_input', message: faults.join('; '), fields };
}

/** A form's one value is at fault, for a reason that reads well by itself. */
export function faultyField(field: string, message: string): Reason {
  return { code: 'invalid_input', message, fields: { [field]: message } };
}

export function departmentRequired(): Reason {
  return { code: 'department_required', message: 'Choose a department with X-Department-Id' };
}

export function serverError(): Reason {
  return { code: 'server_error', message: 'Something went wrong on our side. Try again.' };
}

export function databaseUnavailable(): Reason {
  return { code: 'database_unavailable', message: 'Rigseat is unavailable. Try again shortly.' };
}

export function scheduleChanged(): Reason {
  return { code: 'schedule_changed', message: 'The schedule just changed. Take another look.' };
}

export function notYourSpot(): Reason {
  return { code: 'not_your_spot', message: 'This spot is not yours' };
}
