type Value = string | number | boolean | null;

function spell(value: Value): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value === null || value === '' ? 'none' : String(value);
}

/** "role from member to officer; active from yes to no". Empty when no labelled field differs. */
export function describeChanges<Field extends string>(
  labels: Record<Field, string>,
  before: Record<NoInfer<Field>, Value>,
  after: Record<NoInfer<Field>, Value>,
): string {
  const changes: string[] = [];
  for (const field in labels) {
    if (before[field] === after[field]) continue;
    changes.push(`${labels[field]} from ${spell(before[field])} to ${spell(after[field])}`);
  }
  return changes.join('; ');
}
