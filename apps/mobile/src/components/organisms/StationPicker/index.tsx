import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size } from '@/assets/theme';
import { AppText, Icon, Row } from '@/components/atoms';
import { BottomSheet, ChoiceRow } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import type { StationFilter } from '@/hooks/month/useStationFilter';

const ALL = 'All stations';

type Props = { filter: StationFilter };

/** The department's name, and the choice of station where there is more than one. */
export function StationPicker({ filter: { stations, station, choose } }: Props): ReactNode {
  const department = useDepartment();
  const [isOpen, setIsOpen] = useState(false);
  const departmentName = (
    <AppText numberOfLines={1} tone="quiet" variant="caption">
      {department.name}
    </AppText>
  );

  if (stations.length < 2) return <View style={styles.picker}>{departmentName}</View>;

  function pick(picked: string | null): void {
    choose(picked);
    setIsOpen(false);
  }

  return (
    <>
      <TouchableRipple
        aria-label={`Station: ${station ?? ALL}`}
        onPress={() => setIsOpen(true)}
        role="button"
        style={styles.picker}
      >
        <View>
          {departmentName}
          <Row gap="xs">
            <AppText numberOfLines={1} tone="accent" variant="strong">
              {station ?? ALL}
            </AppText>
            <Icon icon={ChevronDown} size={size.smallIcon} tone="accent" />
          </Row>
        </View>
      </TouchableRipple>
      {isOpen && (
        <BottomSheet onClose={() => setIsOpen(false)} title="Show shifts at">
          <View role="radiogroup">
            {[null, ...stations].map((each) => (
              <ChoiceRow
                isChosen={each === station}
                key={each ?? ''}
                onPress={() => pick(each)}
                title={each ?? ALL}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexBasis: 112,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
  },
});
