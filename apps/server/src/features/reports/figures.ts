export function sumOf<Key extends string>(rows: Record<NoInfer<Key>, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}

export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}
