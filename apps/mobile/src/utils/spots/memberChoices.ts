import type { MemberChoice, SpotSummary } from '@rigseat/domain';

export function isRuledOut({ refusal, canOverride }: MemberChoice): boolean {
  return refusal !== null && !canOverride;
}

/** "EMT at Station 1" */
export function describePost({ label, isHomeShift, station }: SpotSummary): string {
  return `${isHomeShift ? 'Home Shift' : label} at ${station}`;
}
