import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size, space } from '@/assets/theme';
import { AppText, Column, Icon, Row } from '@/components/atoms';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Makes the text a button. Its icon follows the title. */
  opens?: { icon: LucideIcon; hint: string; onPress: () => void };
  /** Drops below the text when it would leave the text less than `textWidth`. */
  trailing?: ReactNode;
  textWidth?: number;
};

/** A row whose text and whose trailing button are two targets, so that a screen reader reaches both. */
export function SplitRow({
  leading,
  title,
  subtitle,
  opens,
  trailing,
  textWidth = 72,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = size.avatar + space.md + textWidth * fontScale;

  const text = (
    <Row gap="md" style={styles.text}>
      {leading}
      <Column fill gap="xxs">
        <Row gap="xs">
          <AppText variant="strong">{title}</AppText>
          {opens && <Icon icon={opens.icon} size={size.smallIcon} tone="accent" />}
        </Row>
        <AppText tone="quiet" variant="caption">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );

  return (
    <Row style={styles.row} wrap>
      <View style={[styles.main, { flexBasis }]}>
        {opens ? (
          <TouchableRipple
            accessibilityHint={opens.hint}
            aria-label={`${title}, ${subtitle}`}
            borderless
            onPress={() => opens.onPress()}
            role="button"
            style={styles.target}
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
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1 },
  target: { borderRadius: radius.field },
  text: { minHeight: size.target },
});
