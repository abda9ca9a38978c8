import type { FullPattern } from '@/hooks/patterns/usePatterns';

/** "Night at Station 1" */
export function patternName({ template, station }: FullPattern): string {
  return `${template.name} at ${station}`;
}
