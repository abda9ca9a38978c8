import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { AppText, Column, Icon, Pill, Row, type Status } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { useToday } from '@/hooks/time/useNow';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { joinFacts } from '@/utils/joinFacts';
import { formatDate, formatHours, localDate, monthOf, type SpotSummary } from '@rigseat/domain';

import { ActionCard } from '../ActionCard';
import { DateBlock } from '../DateBlock';

type Props = {
  spot: SpotSummary;
  status?: Status;
  isUnderMonthHeading?: boolean;
  /** Lines of text under the spot. */
  children?: ReactNode;
  actions?: ReactNode;
};

/** A spot in a list. It opens its shift. */
export function SpotCard({
  spot,
  status,
  isUnderMonthHeading,
  children,
  actions,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useDepartment();
  const date = localDate(spot.start, timezone);
  const needsMonth = monthOf(date) !== monthOf(useToday()) && !isUnderMonthHeading;

  return (
    <ActionCard
      actions={actions}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: spot.shiftId })}
    >
      <Row gap="md">
        <DateBlock instant={spot.start} />
        <Column fill gap="xxs">
          <Row gap="xs" spread wrap>
            <AppText variant="strong">{joinFacts(spot.shiftName, spot.label)}</AppText>
            {status && <Pill {...status} />}
          </Row>
          <AppText tone="quiet" variant="caption">
            {joinFacts(
              needsMonth && formatDate(date, 'monthAndDay'),
              formatHours(spot, timezone),
              spot.station,
            )}
          </AppText>
        </Column>
        {!status && <Icon icon={ChevronRight} />}
      </Row>
      {children}
    </ActionCard>
  );
}
