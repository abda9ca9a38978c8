import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';
import { formatNumber } from '@/utils/formatNumber';

type Props = {
  title: string;
  /** Those that matter most come first, since a long list is cut. */
  bars: { name: string; value: number }[];
  unit?: ' h' | '%';
};

const MOST_BARS = 8;
const BAR_HEIGHT = 32;
const LONGEST_NAME = 16;

function shorten(name: string): string {
  return name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1)}…` : name;
}

export function BarsCard({ title, bars, unit }: Props): ReactNode {
  if (bars.length === 0) return null;
  const shown = bars.slice(0, MOST_BARS);
  const spell = (value: number): string => `${formatNumber(value)}${unit ?? ''}`;

  return (
    <SectionCard
      description={shown.length < bars.length && `${shown.length} of ${formatNumber(bars.length)}`}
      title={title}
    >
      <BarChart
        aria-label={shown.map(({ name, value }) => `${name}: ${spell(value)}`).join('; ')}
        barChartProps={{
          accessibilityLayer: false,
          margin: { left: 10, right: unit === '%' ? 44 : 72 },
        }}
        barProps={{ radius: 6, minPointSize: 2 }}
        data={shown}
        dataKey="name"
        gridAxis="none"
        h={shown.length * BAR_HEIGHT}
        maxBarWidth={16}
        orientation="vertical"
        role="img"
        series={[{ name: 'value', color: 'var(--accent)' }]}
        textColor="var(--text)"
        tickLine="none"
        valueFormatter={spell}
        withBarValueLabel
        withTooltip={false}
        withXAxis={false}
        xAxisProps={{ domain: [0, unit === '%' ? 100 : 'dataMax'] }}
        yAxisProps={{ width: 'auto', interval: 0, tickFormatter: shorten }}
      />
    </SectionCard>
  );
}
