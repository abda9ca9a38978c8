export type Check = {
  claim: string;
  /** How many things were looked at. A check that looked at none has shown nothing, and fails. */
  among: number;
  faults: unknown[];
};

export function check<Item>(claim: string, items: Item[], holds: (item: Item) => boolean): Check {
  return { claim, among: items.length, faults: items.filter((item) => !holds(item)) };
}

export function hasPassed({ among, faults }: Check): boolean {
  return among > 0 && faults.length === 0;
}

export function printCheck(result: Check): void {
  const { claim, among, faults } = result;
  console.log(
    `${hasPassed(result) ? 'ok  ' : 'FAIL'} ${claim} (${among - faults.length} of ${among})`,
  );
  for (const fault of faults.slice(0, 5)) console.log(`       ${JSON.stringify(fault)}`);
}
