import type { HelpPreview, Recipient } from '@rigseat/domain';

export type OnHomeShift = HelpPreview['onHomeShift'][number];

export type CallListEntry =
  | { kind: 'homeHeading'; id: string }
  | ({ kind: 'onHomeShift' } & OnHomeShift)
  | { kind: 'count'; id: string; count: number; wasJustSent: boolean }
  | ({ kind: 'recipient' } & Recipient);

/** The few on a Home Shift come first, where hundreds of recipients cannot bury them. */
export function toCallList(
  { onHomeShift, recipients }: HelpPreview,
  wasJustSent: boolean,
): CallListEntry[] {
  if (onHomeShift.length === 0 && recipients.length === 0) return [];

  const entries: CallListEntry[] = [];
  if (onHomeShift.length > 0) entries.push({ kind: 'homeHeading', id: 'homeHeading' });
  for (const person of onHomeShift) entries.push({ kind: 'onHomeShift', ...person });

  entries.push({ kind: 'count', id: 'count', count: recipients.length, wasJustSent });
  for (const person of recipients) entries.push({ kind: 'recipient', ...person });
  return entries;
}
