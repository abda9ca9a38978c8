import { WEEKDAYS } from '@rigseat/domain';
import { type Repeat, ROTATION_PRESETS } from '@rigseat/domain/admin';

export function presetNameOf(cycle: string): string | undefined {
  return ROTATION_PRESETS.find((preset) => preset.cycle === cycle)?.name;
}

/** "24/48 rotation", "Every day" or "Mon, Thu, every 2 weeks" */
export function describeRepeat(repeat: Repeat): string {
  if (repeat.kind === 'rotation')
    return `${presetNameOf(repeat.cycle) ?? `${repeat.cycle.length}-day`} rotation`;

  const names = WEEKDAYS.filter(({ number }) => repeat.weekdays.includes(number)).map(
    ({ name }) => name,
  );
  const days = names.length === WEEKDAYS.length ? 'Every day' : names.join(', ');
  return repeat.everyWeeks === 1 ? days : `${days}, every ${repeat.everyWeeks} weeks`;
}
