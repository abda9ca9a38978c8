import type { Department } from '../api/department';
import { qualificationName } from './credentials';

/** "Firefighter + EMT", by the department's own names. */
export function describeNeeds(
  { requiredQuals }: { requiredQuals: string[] },
  { qualifications }: Department,
): string {
  return requiredQuals.map((key) => qualificationName(key, qualifications)).join(' + ');
}
