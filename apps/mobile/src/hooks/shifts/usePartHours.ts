import { useState } from 'react';

import { useDepartment } from '@/context/DepartmentContext';
import {
  addTime,
  findPartRefusal,
  formatDuration,
  type Hours,
  MINUTE,
  timeBetween,
} from '@rigseat/domain';

export type PartHours = {
  part: Hours;
  /** "4 h" */
  length: string;
  /** Where the part may start, and where it may end. */
  starts: Hours;
  ends: Hours;
  fault: string | null;
  change: (part: Hours) => void;
};

/** Some of a spot's hours, as a member chooses them. It begins as all of them. */
export function usePartHours({ start, end }: Hours): PartHours {
  const department = useDepartment();
  const [part, change] = useState({ start, end });
  const shortest = department.minPartMinutes * MINUTE;

  return {
    part,
    length: formatDuration(Math.max(timeBetween(part.start, part.end), 0)),
    starts: { start, end: addTime(end, -shortest) },
    ends: { start: addTime(start, shortest), end },
    fault: findPartRefusal({ start, end }, part, department)?.message ?? null,
    change,
  };
}
