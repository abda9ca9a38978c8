import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';
import { WEEKDAYS } from '@rigseat/domain';

type Props = { value: number[]; onChange: (weekdays: number[]) => void };

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const colors = useColors();
  const chosenLook = { backgroundColor: colors.accentFill, borderColor: colors.accentFill };

  return (
    <Row wrap>
      {WEEKDAYS.map(({ number, name, fullName }) => {
        const isChosen = value.includes(number);
        const toggled = isChosen ? value.filter((each) => each !== number) : [...value, number];
        return (
          <TouchableRipple
            aria-checked={isChosen}
            aria-label={fullName}
            borderless
            key={number}
            onPress={() => onChange(toggled)}
            role="checkbox"
            style={[styles.day, { borderColor: colors.fieldLine }, isChosen && chosenLook]}
          >
            <AppText centered tone={isChosen ? 'onFill' : 'quiet'} variant="strong">
              {name}
            </AppText>
          </TouchableRipple>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: '22%',
    minHeight: size.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
  },
});
