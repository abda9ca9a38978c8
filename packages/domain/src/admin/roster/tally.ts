import type { Imported, PlannedMember } from './schemas';

export function tallyImport(members: PlannedMember[]): Imported {
  const count = (outcome: PlannedMember['outcome']): number =>
    members.filter((member) => member.outcome === outcome).length;
  return { added: count('new'), changed: count('changed'), unchanged: count('same') };
}

export function describeTally({ added, changed, unchanged }: Imported): string {
  return `${added} new, ${changed} changed, ${unchanged} the same`;
}
