import type { Tone } from '@/assets/theme';
import { byNumberedLabel, type Crew, type Template } from '@rigseat/domain/admin';

const CREW_TONES: Tone[] = ['accent', 'success', 'warning', 'quiet'];

export function toneOf(crewIndex: number): Tone {
  return CREW_TONES[crewIndex % CREW_TONES.length] ?? 'accent';
}

/** "A shift", "B shift" and so on, with nobody on it. */
export function newCrew(index: number): Crew {
  const letter = String.fromCharCode('A'.charCodeAt(0) + index);
  return { name: `${letter} shift`, offsetDays: index, seats: [] };
}

/** On another template, members keep the spots that have the same names. */
export function reseat(crew: Crew, from: Template | undefined, to: Template | undefined): Crew {
  const oldSpots = byNumberedLabel(from?.spots ?? [], ({ label }) => label);
  const newSpots = byNumberedLabel(to?.spots ?? [], ({ label }) => label);
  const seats = [...newSpots].flatMap(([label, spot]) => {
    const seat = crew.seats.find(({ spotId }) => spotId === oldSpots.get(label)?.id);
    return seat ? { ...seat, spotId: spot.id } : [];
  });
  return { ...crew, seats };
}
