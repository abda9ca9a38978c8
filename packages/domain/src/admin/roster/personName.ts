const SUFFIX = /^((jr|sr)\.?|ii|iii|iv|md|rn|nrp|emt(-?[bip])?)$/i;

/** "Okafor, Rosa" becomes "Rosa Okafor", and "Vance, Jr., Cal" becomes "Cal Vance Jr." */
function firstNameFirst(name: string): string {
  const parts = name.split(/ ?, ?/).filter(Boolean);
  const suffixes = parts.filter((part) => SUFFIX.test(part));
  const names = parts.filter((part) => !SUFFIX.test(part));
  const looksLikeName = names.length <= 2 && names.every((part) => /^\p{L}/u.test(part));
  return looksLikeName ? [...names.reverse(), ...suffixes].join(' ') : name;
}

/** Beside a column of first or last names, "Name" may hold the whole name or only the other half. */
export function joinName(first: string, whole: string, last: string): string {
  const name = firstNameFirst(whole);
  const unlessInName = (part: string): string => (` ${name} `.includes(` ${part} `) ? '' : part);
  return [unlessInName(first), name, unlessInName(last)].join(' ').replace(/\s+/g, ' ').trim();
}

/** One spelling for "FAY O'DELL" and "Fay O’Dell". */
export function foldName(name: string): string {
  return name.toLowerCase().replace(/[‘’]/g, "'");
}
