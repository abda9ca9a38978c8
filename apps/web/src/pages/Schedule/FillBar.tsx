import { Progress } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Staffing } from './staffing';

/** The words beside it say the same, so screen readers and paper go without. */
export function FillBar({ filled, total, gaps }: Staffing): ReactNode {
  return (
    <Progress
      aria-hidden
      bg="var(--line)"
      className="screen-only"
      color={`var(--${gaps > 0 ? 'warning' : 'success'})`}
      size={5}
      value={(100 * filled) / total}
    />
  );
}
