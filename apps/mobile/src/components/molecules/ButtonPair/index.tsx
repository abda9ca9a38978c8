import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/atoms';

type Props = { yes: ComponentProps<typeof Button>; no: ComponentProps<typeof Button> };

/** Two answers side by side, or one over the other where large text needs it. */
export function ButtonPair({ yes, no }: Props): ReactNode {
  return (
    <Row wrap>
      <Button style={styles.half} variant="outlined" {...no} />
      <Button style={styles.half} {...yes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%' },
});
