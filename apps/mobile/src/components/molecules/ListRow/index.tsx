import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size, type Tone } from '@/assets/theme';
import { AppText, Column, Row } from '@/components/atoms';

type Props = {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Drops below the text when there is no room beside it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
}: Props): ReactNode {
  const content = (
    <Row style={styles.row} wrap>
      <Row gap="md" style={styles.main}>
        {leading}
        <Column fill gap="xxs">
          <AppText tone={disabled ? 'quiet' : tone} variant="strong">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText tone="quiet" variant="caption">
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
      {trailing}
    </Row>
  );

  if (!onPress) return content;

  return (
    <TouchableRipple disabled={disabled} onPress={() => onPress()} role="button">
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexBasis: 132, flexGrow: 1, minHeight: size.target },
});
