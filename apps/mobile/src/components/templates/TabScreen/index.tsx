import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';
import { OfflineBanner } from '@/components/molecules';
import type { ScreenQuery } from '@/data/queryClient';

import { ScreenFrame } from '../ScreenFrame';

type Props = {
  title: string;
  /** Text or icon buttons beside the title. */
  actions?: ReactNode;
  /** The offline banner says when this query's data was saved. */
  query?: ScreenQuery;
  children: ReactNode;
};

export function TabScreen({ title, actions, query, children }: Props): ReactNode {
  return (
    <ScreenFrame aboveTabBar>
      <OfflineBanner query={query} />
      <Row gap="xxs" spread style={styles.header} wrap>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.target,
    alignContent: 'center',
    marginTop: space.sm,
    paddingLeft: space.edge,
    paddingRight: space.sm,
  },
});
