import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/assets/theme';
import { Button, Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

type Props = { onTurnOn: () => void };

export function PushOffNotice({ onTurnOn }: Props): ReactNode {
  return (
    <>
      <ListRow
        leading={<Icon icon={BellOff} tone="warning" />}
        title="Push off — e-mail only"
        tone="warning"
        trailing={
          <Button label="Turn on" onPress={onTurnOn} style={styles.button} variant="text" />
        }
      />
      <Divider bold />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.xs },
});
