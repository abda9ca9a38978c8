import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/assets/theme';
import { Button, Icon } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

type Props = { title: string; action: string; onPress: () => void };

export function PermissionNotice({ title, action, onPress }: Props): ReactNode {
  return (
    <>
      <ListRow
        leading={<Icon icon={BellOff} tone="warning" />}
        title={title}
        tone="warning"
        trailing={<Button label={action} onPress={onPress} style={styles.button} variant="text" />}
      />
      <Divider bold />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.xs },
});
