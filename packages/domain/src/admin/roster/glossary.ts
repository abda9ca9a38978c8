import type { Qualification } from '../../api/department';
import { nameSchema } from '../../api/fields';
import { fold } from './cells';
import { saysNo, saysYes } from './marks';
import { findByName, guessQualification } from './qualificationNames';
import type { Corrections, QualificationChoice, RoleChoice, StatusChoice, Term } from './schemas';

/** Settles each word of a file once, and lists those that it was asked about. */
type Glossary<Choice> = { lookUp(text: string): Term<Choice>; terms(): Term<Choice>[] };

export type Glossaries = {
  qualifications: Glossary<QualificationChoice>;
  roles: Glossary<RoleChoice>;
  statuses: Glossary<StatusChoice>;
};

const GONE = /^(notactive|retired|resigned|terminated|deceased|former|suspended|(on)?leave|loa)$/i;
const KIND_OF_JOB = /^((full|part)time|career|volunteer|paid(oncall)?|perdiem|probationary)$/;

function createGlossary<Choice>(
  corrections: Record<string, Choice> = {},
  settle: (text: string, chosen: Choice | undefined) => Choice | null,
): Glossary<Choice> {
  const chosen = new Map(Object.entries(corrections).map(([text, choice]) => [fold(text), choice]));
  const terms = new Map<string, Term<Choice>>();
  return {
    lookUp(text) {
      const folded = fold(text);
      const term = terms.get(folded) ?? { text, choice: settle(text, chosen.get(folded)) };
      terms.set(folded, term);
      return term;
    },
    terms: () => [...terms.values()],
  };
}

/** Null for a choice that cannot be followed. What was added by an earlier import is not added again. */
function checkChoice(
  text: string,
  chosen: QualificationChoice,
  known: Qualification[],
): QualificationChoice | null {
  if (chosen === 'skip') return chosen;
  if (chosen !== 'add') return known.some(({ key }) => key === chosen.key) ? chosen : null;

  const existing = findByName(text, known);
  if (existing) return { key: existing.key };
  return nameSchema.safeParse(text).success ? chosen : null;
}

function guessStatus(text: string): StatusChoice | null {
  const word = fold(text);
  if (saysYes(word)) return 'active';
  if (KIND_OF_JOB.test(word)) return 'unchanged';
  return saysNo(word) || GONE.test(word) ? 'inactive' : null;
}

// "Admin" may mean the office staff, so it waits for the admin's say, as a rank does.
function guessRole(text: string): RoleChoice {
  const word = fold(text);
  return word === 'member' || word === 'officer' ? word : 'unchanged';
}

export function createGlossaries(
  corrections: Corrections,
  known: Qualification[],
  hasRoleColumn: boolean,
): Glossaries {
  return {
    qualifications: createGlossary(corrections.qualifications, (text, chosen) => {
      if (chosen) return checkChoice(text, chosen, known);
      const guess = guessQualification(text, known);
      if (guess) return { key: guess.key };
      return corrections.skipsUnknownQualifications ? 'skip' : null;
    }),
    roles: createGlossary(
      corrections.roles,
      (text, chosen) => chosen ?? (hasRoleColumn ? guessRole(text) : 'unchanged'),
    ),
    statuses: createGlossary(corrections.statuses, (text, chosen) => chosen ?? guessStatus(text)),
  };
}
