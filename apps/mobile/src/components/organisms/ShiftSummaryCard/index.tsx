import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { DateTime } from 'luxon';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, FillBar, Pill, Row } from '@/components/atoms';
import { IconLine } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import {
  fillOf,
  formatDate,
  formatDuration,
  type Hours,
  type Shift,
  timeBetween,
  toWallClock,
} from '@rigseat/domain';

type Props = { shift: Shift };

/** "Thu 18:00 – Fri 06:00 EST · 12 h" */
function describeTimes(hours: Hours, zone: string): string {
  const start = toWallClock(hours.start, zone);
  const end = toWallClock(hours.end, zone);
  const from = `${formatDate(start.date, 'weekday')} ${start.time}`;
  const to = end.date === start.date ? end.time : `${formatDate(end.date, 'weekday')} ${end.time}`;
  const zoneName = DateTime.fromISO(hours.end, { zone, locale: 'en-US' }).toFormat('ZZZZ');
  return `${from} – ${to} ${zoneName} · ${formatDuration(timeBetween(hours.start, hours.end))}`;
}

export function ShiftSummaryCard({ shift }: Props): ReactNode {
  const { timezone } = useDepartment();
  const { start, end } = shift;
  const times = useMemo(() => describeTimes({ start, end }, timezone), [start, end, timezone]);
  const { filled, total, needsHelp } = fillOf(shift.spots);

  return (
    <Card>
      <IconLine icon={Clock} text={times} />
      <IconLine icon={MapPin} text={shift.station} />
      {shift.isHomeShift && <IconLine icon={House} text="On call from home" />}
      <Row wrap>
        <View style={styles.bar}>
          <FillBar filled={filled} total={total} />
        </View>
        <AppText aria-label={`${filled} of ${total} filled`} tone="quiet" variant="caption">
          {filled} of {total}
        </AppText>
        {needsHelp && <Pill label="Needs help" tone="danger" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexBasis: 80, flexGrow: 1 },
});
