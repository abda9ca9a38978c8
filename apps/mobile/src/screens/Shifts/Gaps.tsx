import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { AppText } from '@/components/atoms';
import { BlankSlate, GapCard } from '@/components/molecules';
import { QueryList, StackScreen } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useGaps } from '@/hooks/staffing/useGaps';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate, localDate } from '@rigseat/domain';

export function GapsScreen({ navigation }: ScreenProps<'Gaps'>): ReactNode {
  const { timezone } = useDepartment();
  const query = useGaps();

  return (
    <StackScreen query={query} title="Gaps">
      <QueryList
        empty={
          <BlankSlate
            hint="Every required spot has someone who can work it."
            icon={ShieldCheck}
            title="No gaps"
          />
        }
        header={
          <AppText style={styles.scope} tone="quiet">
            The next 14 days, at all stations
          </AppText>
        }
        headingOf={({ spot }) => formatDate(localDate(spot.start, timezone), 'long')}
        items={query.data?.gaps}
        keyOf={({ spot }) => spot.id}
        query={query}
        renderItem={(gap) => (
          <GapCard
            gap={gap}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId: gap.spot.shiftId })}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  scope: { marginTop: space.sm },
});
