const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036F'’]/g;

function plain(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** Those whose name holds every typed word: "oneil jose" finds José O’Neil. */
export function searchByName<Person extends { displayName: string }>(
  people: Person[],
  search: string,
): Person[] {
  const words = plain(search).match(/\S+/g);
  if (!words) return people;
  return people.filter(({ displayName }) => {
    const name = plain(displayName);
    return words.every((word) => name.includes(word));
  });
}
