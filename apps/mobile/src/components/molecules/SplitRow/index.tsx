import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size } from '@/assets/theme';
import { AppText, Column, Icon, Row } from '@/components/atoms';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Makes the text a button. Its icon follows the title. */
  opens?: { icon: LucideIcon; hint: string; onPress: () => void };
  trailing?: ReactNode;
};

/** A row whose text and whose trailing button are two targets, so that a screen reader reaches both. */
export function SplitRow({ leading, title, subtitle, opens, trailing }: Props): ReactNode {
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
      <View style={styles.main}>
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
  main: { flexBasis: 132, flexGrow: 1 },
  target: { borderRadius: radius.field },
  text: { minHeight: size.target },
});
