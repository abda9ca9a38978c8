import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Card, Icon, Pill, Row } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useGaps } from '@/hooks/staffing/useGaps';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { joinFacts } from '@/utils/joinFacts';

/** An officer's way from Month to Gaps. */
export function GapsLink(): ReactNode {
  const navigation = useStackNavigation();
  const count = useGaps().data?.gaps.length;
  const status = count === 0 ? 'None' : `${count} to fill`;

  return (
    <Card
      accessibilityLabel={joinFacts('Gaps', count !== undefined && status)}
      contentStyle={styles.slim}
      onPress={() => navigation.navigate('Gaps')}
    >
      <ListRow
        leading={<Icon icon={Megaphone} tone="accent" />}
        title="Gaps"
        trailing={
          <Row gap="xs">
            {count !== undefined && (
              <Pill label={status} tone={count === 0 ? 'success' : 'danger'} />
            )}
            <Icon icon={ChevronRight} />
          </Row>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  slim: { paddingVertical: space.xxs },
});
