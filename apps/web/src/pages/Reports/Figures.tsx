import { Card, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import { formatNumber } from '@/utils/formatNumber';

import classes from './styles.module.css';

type Figure = {
  label: string;
  /** Null leaves the figure out. */
  value: number | null;
  unit?: string;
  /** Shown only while the value is above zero. */
  tone?: Tone;
};

type Props = { figures: Figure[] };

export function Figures({ figures }: Props): ReactNode {
  return (
    <dl className={classes.figures}>
      {figures.map(
        ({ label, value, unit, tone }) =>
          value !== null && (
            <Card key={label} padding="md">
              <Text c="quiet" component="dt" fw={500} size="sm">
                {label}
              </Text>
              <Text c={value > 0 ? tone : undefined} component="dd" fw={700} fz={22}>
                {formatNumber(value)}
                {unit}
              </Text>
            </Card>
          ),
      )}
    </dl>
  );
}
