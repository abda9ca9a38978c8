import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Pill, Row } from '@/components/atoms';
import { useApprovalCount } from '@/hooks/trades/useTradeLists';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function ApprovalsLink(): ReactNode {
  const navigation = useStackNavigation();
  const count = useApprovalCount();

  return (
    <Card
      accessibilityLabel={`Approvals, ${count} waiting`}
      onPress={() => navigation.navigate('Approvals')}
    >
      <Row>
        <Icon icon={BadgeCheck} tone="accent" />
        <Row spread style={styles.text} wrap>
          <AppText variant="cardTitle">Approvals</AppText>
          {count > 0 && <Pill label={`${count} waiting`} tone="warning" />}
        </Row>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
