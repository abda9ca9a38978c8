import { groupBy } from '../../groupBy';
import type { Member } from '../members';
import { foldName } from './personName';
import type { Entry } from './readEntry';

/** Who on the roster a row is about. With neither `member` nor `fault`, somebody new. */
export type Match = { member?: Member; namesake?: Member; fault?: string };

function otherRow(entry: Entry, alike: Entry[] = []): number | undefined {
  return alike.find((other) => other !== entry)?.row;
}

/** Goes by the address. A name counts only where the row or the member has no address. */
export function createMatcher(entries: Entry[], roster: Member[]): (entry: Entry) => Match {
  const nameOf = ({ displayName }: Entry | Member): string => foldName(displayName);
  const entriesByEmail = groupBy(entries, ({ email }) => email);
  const membersByEmail = groupBy(roster, ({ email }) => email);

  const looseEntries = entries.filter(({ email }) => !email || !membersByEmail.has(email));
  const looseMembers = roster.filter(({ email }) => !email || !entriesByEmail.has(email));
  const looseEntriesByName = groupBy(looseEntries, nameOf);
  const looseMembersByName = groupBy(looseMembers, nameOf);
  const unaddressed = entries.filter(({ email }) => !email);
  const unaddressedByName = groupBy(unaddressed, nameOf);

  function matchByName(entry: Entry): Match {
    const name = nameOf(entry);
    const namesakes = looseMembersByName.get(name) ?? [];
    const [member, another] = namesakes.filter(({ email }) => !email || !entry.email);
    if (!member) return { namesake: namesakes[0] };

    if (another || otherRow(entry, looseEntriesByName.get(name))) {
      return {
        fault: `More than one person is named ${entry.displayName}. Give each an address, here and on the roster.`,
      };
    }
    return { member };
  }

  return (entry) => {
    if (entry.email) {
      const twin = otherRow(entry, entriesByEmail.get(entry.email));
      if (twin) return { fault: `Row ${twin} has the same address, ${entry.email}.` };
      const member = membersByEmail.get(entry.email)?.[0];
      return member ? { member } : matchByName(entry);
    }

    const twin = entry.displayName && otherRow(entry, unaddressedByName.get(nameOf(entry)));
    if (twin) return { fault: `Row ${twin} has the same name, and no address tells them apart.` };
    return matchByName(entry);
  };
}
