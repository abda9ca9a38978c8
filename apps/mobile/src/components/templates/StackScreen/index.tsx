import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/assets/theme';
import { AppText, IconButton, Row } from '@/components/atoms';
import { OfflineBanner } from '@/components/molecules';
import type { ScreenQuery } from '@/data/queryClient';

import { ScreenFrame } from '../ScreenFrame';

type Props = {
  title: string;
  /** The offline banner says when this query's data was saved. */
  query?: ScreenQuery;
  children: ReactNode;
};

/** A screen that opens over the tabs, with a way back. */
export function StackScreen({ title, query, children }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <ScreenFrame>
      <OfflineBanner query={query} />
      <Row gap="xxs" style={styles.header}>
        <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        <AppText numberOfLines={2} role="heading" variant="header">
          {title}
        </AppText>
      </Row>
      <Divider bold />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.sm, paddingRight: space.edge, paddingVertical: space.xs },
});
