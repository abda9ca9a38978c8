import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space } from '@/assets/theme';
import { AppText, Icon, Row } from '@/components/atoms';
import { useColors } from '@/context/ThemeContext';

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function FilterChip({ label, isOn, onChange }: Props): ReactNode {
  const colors = useColors();
  const tone = isOn ? 'onFill' : 'quiet';
  const ground = isOn
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { borderColor: colors.line };

  return (
    <TouchableRipple
      aria-checked={isOn}
      borderless
      onPress={() => onChange(!isOn)}
      role="checkbox"
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, ground]}>
        <Icon icon={isOn ? Check : ListFilter} size={size.smallIcon} tone={tone} />
        <AppText tone={tone} variant="captionStrong">
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    borderWidth: 1,
    borderRadius: radius.round,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: 6,
  },
});
