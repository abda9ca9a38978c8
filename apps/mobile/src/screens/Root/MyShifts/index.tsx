import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { SegmentedControl } from '@/components/molecules';
import { TabScreen } from '@/components/templates';
import { usePastShifts, useUpcomingShifts } from '@/hooks/duty/useMyShifts';
import { useMyTrades } from '@/hooks/trades/useTradeLists';

import { PastList } from './PastList';
import { TradesList } from './TradesList';
import { UpcomingList } from './UpcomingList';

const lists = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'trades', label: 'Trades' },
] as const;

export function MyShiftsScreen(): ReactNode {
  const queries = { upcoming: useUpcomingShifts(), past: usePastShifts(), trades: useMyTrades() };
  const [list, setList] = useState<keyof typeof queries>('upcoming');

  return (
    <TabScreen query={queries[list]} title="My shifts">
      <View style={styles.choice}>
        <SegmentedControl label="Show" onChange={setList} options={lists} value={list} />
      </View>
      {list === 'upcoming' && <UpcomingList />}
      {list === 'past' && <PastList />}
      {list === 'trades' && <TradesList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.edge, paddingBottom: space.sm },
});
