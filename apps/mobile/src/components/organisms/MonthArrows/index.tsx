import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { Button, IconButton } from '@/components/atoms';
import type { ChosenDay } from '@/hooks/month/useChosenDay';
import { addMonths, monthOf } from '@rigseat/domain';

type Props = { day: ChosenDay };

export function MonthArrows({ day: { today, month, chooseMonth } }: Props): ReactNode {
  return (
    <View style={styles.arrows}>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => chooseMonth(addMonths(month, -1))}
      />
      <Button
        label="Today"
        onPress={() => chooseMonth(monthOf(today))}
        style={styles.today}
        variant="text"
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        onPress={() => chooseMonth(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', alignItems: 'center' },
  today: { paddingHorizontal: space.xxs },
});
