import type { Refusal } from '../api/refusal';
import type { Reason } from '../refusals/codes';
import {
  hasNotEnded,
  holdsQualifications,
  isActive,
  isEmpty,
  isFree,
  isNotOnShift,
  staysCertified,
} from './checks';
import { getsEnoughRest, staysWithinHourLimit } from './hourLimits';
import type { Question } from './question';

// The two that an officer may override come last, so that an override hides no other failure.
const checks = [
  hasNotEnded,
  isActive,
  isEmpty,
  holdsQualifications,
  staysCertified,
  isNotOnShift,
  isFree,
  staysWithinHourLimit,
  getsEnoughRest,
];

/** The first reason why the candidate may not take the spot, or null when they may. */
export function findRefusal(question: Question): Reason | null {
  for (const check of checks) {
    const refusal = check(question);
    if (refusal) return refusal;
  }
  return null;
}

export function canBeOverridden(refusal: Refusal): boolean {
  return refusal.code === 'too_many_hours' || refusal.code === 'too_little_rest';
}
