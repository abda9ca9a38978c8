import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './styles.module.css';

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORT_DAYS = [17, 23];
const SHORT_NIGHTS = [14, 23, 28];

/** A drawing of the month as crews see it on their phones. */
export function MonthPicture(): ReactNode {
  return (
    <div aria-hidden className={classes.picture}>
      <div className={classes.month}>
        {DAYS.map((day) => (
          <div className={classes.day} key={day}>
            {day}
            <span className={classes.bar} data-short={SHORT_DAYS.includes(day)} />
            <span className={classes.bar} data-short={SHORT_NIGHTS.includes(day)} />
          </div>
        ))}
      </div>
      <div>
        <Text fw={700} fz={30} lh={1.25}>
          Every seat on the rig, filled.
        </Text>
        <Text c="quiet" mt="xs" size="lg">
          See who is on, where the crew is short, and who can cover.
        </Text>
      </div>
    </div>
  );
}
