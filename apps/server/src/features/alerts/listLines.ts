export const MOST_LINES = 10;

/** An alert's body for several things: a line each for the first few, then a count of the rest. */
export function listLines<Item>(items: Item[], lineOf: (item: Item) => string): string {
  const lines = items.slice(0, MOST_LINES).map(lineOf);
  if (items.length > MOST_LINES) lines.push(`and ${items.length - MOST_LINES} more`);
  return lines.join('\n');
}
