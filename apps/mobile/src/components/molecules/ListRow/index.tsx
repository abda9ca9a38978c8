import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size, space, type Tone } from '@/assets/theme';
import { AppText, Column, Icon, Row } from '@/components/atoms';

type Props = {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Drops below the text when it would leave the text less than `textWidth`. */
  trailing?: ReactNode;
  textWidth?: number;
  /** Makes the whole row a button. */
  onPress?: () => void;
  disabled?: boolean;
  /** Makes only the text a button, so that a screen reader reaches a trailing one too. */
  opens?: { icon: LucideIcon; hint: string; onPress: () => void };
};

export function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  textWidth = 72,
  onPress,
  disabled,
  opens,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = size.avatar + space.md + textWidth * fontScale;

  const text = (
    <Row gap="md" style={styles.text}>
      {leading}
      <Column fill gap="xxs">
        <Row gap="xs">
          <AppText tone={disabled ? 'quiet' : tone} variant="strong">
            {title}
          </AppText>
          {opens && <Icon icon={opens.icon} size={size.smallIcon} tone="accent" />}
        </Row>
        {subtitle !== undefined && (
          <AppText tone="quiet" variant="caption">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );

  const row = (
    <Row style={styles.row} wrap>
      <View style={[styles.main, { flexBasis }]}>
        {opens ? (
          <TouchableRipple
            accessibilityHint={opens.hint}
            aria-label={[title, subtitle].join(', ')}
            onPress={() => opens.onPress()}
            role="button"
          >
            {text}
          </TouchableRipple>
        ) : (
          text
        )}
      </View>
      {trailing}
    </Row>
  );

  if (!onPress) return row;

  return (
    <TouchableRipple disabled={disabled} onPress={() => onPress()} role="button">
      {row}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1 },
  text: { minHeight: size.target },
});
