import { MINUTE } from '../time/instant';
import { countOf } from '../wording';
import type { Reason } from './codes';
import { faultyField } from './general';

export function wrongCredentials(): Reason {
  return { code: 'wrong_credentials', message: 'The e-mail address or password is wrong.' };
}

export function notInvited(): Reason {
  return { code: 'not_invited', message: "Your department hasn't invited you yet." };
}

export function wrongCode(): Reason {
  return { code: 'wrong_code', message: 'That code is wrong. Check the latest e-mail.' };
}

export function codeExpired(): Reason {
  return { code: 'code_expired', message: 'That code no longer works. Send a new one.' };
}

export function signInExpired(): Reason {
  return { code: 'sign_in_expired', message: 'This sign-in has ended. Enter your password again.' };
}

export function tooManyTries(wait: number): Reason {
  const minutes = Math.max(1, Math.ceil(wait / MINUTE));
  return {
    code: 'too_many_tries',
    message: `Too many tries. Try again in ${countOf(minutes, 'minute')}.`,
  };
}

export function codeNotSent(): Reason {
  return { code: 'code_not_sent', message: 'Your code could not be e-mailed. Try again shortly.' };
}

export function linkExpired(): Reason {
  return {
    code: 'link_expired',
    message: 'This link has been used, replaced or has expired. Ask for a new one.',
  };
}

export function notFromWebsite(): Reason {
  return { code: 'not_from_website', message: 'Only the Rigseat website can make this request.' };
}

export function unknownKey(): Reason {
  return { code: 'unknown_key', message: 'That department key is unknown or revoked.' };
}

export function notYourPassword(): Reason {
  return faultyField('password', 'That is not your account’s password');
}
