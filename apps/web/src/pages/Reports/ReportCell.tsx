import { Spoiler, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { formatNumber } from '@/utils/formatNumber';
import { formatDate } from '@rigseat/domain';
import type { ReportColumn, ReportRow, ReportValue } from '@rigseat/domain/admin';

import classes from './styles.module.css';

type Props = { kind: ReportColumn<ReportRow>['kind']; value: ReportValue };

const LONG_NOTE = 200;
const FOUR_LINES = 88;

export function ReportCell({ kind, value }: Props): ReactNode {
  if (value === null || value === '') return <Text c="quiet">–</Text>;
  if (typeof value === 'boolean')
    return value ? <Pill tone="danger">Yes</Pill> : <Text c="quiet">No</Text>;
  if (typeof value === 'number') return kind === 'percent' ? `${value}%` : formatNumber(value);

  if (kind === 'date' || kind === 'moment') {
    const [date = '', time] = value.split(' ');
    return (
      <>
        <span className={classes.date}>{formatDate(date, 'withYear')}</span> {time}
      </>
    );
  }

  if (kind === 'note' && value.length > LONG_NOTE) {
    return (
      <Spoiler
        className={classes.note}
        hideLabel="Show less"
        maxHeight={FOUR_LINES}
        showLabel="Show all"
      >
        {value}
      </Spoiler>
    );
  }

  return <div className={kind === 'note' ? classes.note : classes.text}>{value}</div>;
}
