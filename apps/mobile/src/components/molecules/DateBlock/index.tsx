import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { formatDate, type Instant, localDate } from '@rigseat/domain';

type Props = { instant: Instant };

/** "TUE" over "19", in the department's zone. */
export function DateBlock({ instant }: Props): ReactNode {
  const date = localDate(instant, useDepartment().timezone);

  return (
    <View accessible aria-label={formatDate(date, 'long')} style={styles.block}>
      <AppText tone="quiet" variant="captionStrong">
        {formatDate(date, 'weekday').toUpperCase()}
      </AppText>
      <AppText variant="title">{Number(date.slice(-2))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: size.avatar, alignItems: 'center' },
});
