import type { Qualification } from '../../api/department';
import { fold, saysNothing } from './cells';

const SPELLINGS = {
  firefighter:
    'Firefighter, FF, FF1, FF2, FFI, FFII, FF I/II, FF 1/2, Firefighter I, Firefighter II, Firefighter I/II, Firefighter 1/2, Firefighter 1, Firefighter 2, Interior Firefighter',
  emt: 'EMT, EMT-B, EMT Basic, NREMT, NREMT-B',
  medic: 'Medic, Paramedic, EMT-P, NRP, NREMT-P, EMT Paramedic',
  engineer: 'Engineer, Driver/Operator, D/O, Apparatus Operator, Pump Operator, MPO, Chauffeur',
  // Levels of their own. They are listed so that they are noticed, and never taken for another.
  aemt: 'AEMT, Advanced EMT',
  'emt-i': 'EMT-I, EMT Intermediate',
  emr: 'EMR',
};

const LEVELS = new Map(
  Object.entries(SPELLINGS).flatMap(([level, names]) =>
    names.split(', ').map((name) => [fold(name), level]),
  ),
);

export function findByName(text: string, known: Qualification[]): Qualification | undefined {
  const folded = fold(text);
  return known.find(({ name }) => fold(name) === folded);
}

/** The department's qualification of this name, or else its only one of the same level. */
export function guessQualification(
  text: string,
  known: Qualification[],
): Qualification | undefined {
  const level = LEVELS.get(fold(text));
  const alike = known.filter(({ key, name }) => (LEVELS.get(fold(name)) ?? key) === level);
  return findByName(text, known) ?? (alike.length === 1 ? alike[0] : undefined);
}

export function isQualificationName(text: string, known: Qualification[]): boolean {
  return LEVELS.has(fold(text)) || findByName(text, known) !== undefined;
}

/** "FF/EMT-B" is two names, but "Driver/Operator" and "Search and Rescue" are one each. */
function splitJoined(text: string, known: Qualification[]): string[] {
  if (findByName(text, known)) return [text];
  const isName = (part: string): boolean => isQualificationName(part, known);

  const names: string[] = [];
  for (const part of text.split(/ ?[/&+] ?| and /i).filter(Boolean)) {
    const rejoined = `${names.at(-1)}/${part}`;
    if (names.length > 0 && !isName(part) && isName(rejoined)) names.splice(-1, 1, rejoined);
    else names.push(part);
  }
  return names.some(isName) ? names : [text];
}

/** "FF1 EMT" and "Firefighter-Paramedic" are two names each. */
function splitOffFirefighter(text: string, known: Qualification[]): string[] {
  const [, first, rest] = /^((?:ff|firefighter)[12]?)[ -]+(.+)$/i.exec(text) ?? [];
  const isTwo = first && rest && isQualificationName(rest, known) && !findByName(text, known);
  return isTwo ? [first, rest] : [text];
}

export function splitList(cell: string, known: Qualification[]): string[] {
  return cell
    .split(/[,;|\n]/)
    .map((item) => item.trim().replace(/^(and|&) /i, ''))
    .filter((item) => !saysNothing(item))
    .flatMap((item) => splitJoined(item, known))
    .flatMap((name) => splitOffFirefighter(name, known));
}

/** The keys of the qualifications that a spot's name speaks of: "Paramedic", "Medic 2", "FF/EMT". */
export function guessNeeds(label: string, known: Qualification[]): string[] {
  const names = splitList(label, known).flatMap((name) =>
    isQualificationName(name, known) ? [name] : name.split(' '),
  );
  return [...new Set(names.flatMap((name) => guessQualification(name, known)?.key ?? []))];
}
