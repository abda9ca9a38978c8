import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { Avatar, Card, Icon, IconAvatar } from '@/components/atoms';
import { useDepartment } from '@/context/DepartmentContext';
import { joinFacts } from '@/utils/joinFacts';
import { formatHours, type Gap } from '@rigseat/domain';

import { IconLine } from '../IconLine';
import { ListRow } from '../ListRow';

const NOBODY_FREE = 'Nobody is free to take it';

type Props = { gap: Gap; onPress: () => void };

export function GapCard({ gap: { spot, flagged, nobodyFree }, onPress }: Props): ReactNode {
  const { timezone } = useDepartment();
  const title = joinFacts(spot.label, spot.shiftName);
  const subtitle = joinFacts(formatHours(spot, timezone), spot.station);
  const flag = flagged && `${flagged.displayName}: ${flagged.reason}`;

  return (
    <Card
      accessibilityLabel={joinFacts(title, subtitle, flag ?? 'Open', nobodyFree && NOBODY_FREE)}
      gap="sm"
      onPress={onPress}
    >
      <ListRow
        leading={
          flagged ? (
            <Avatar name={flagged.displayName} />
          ) : (
            <IconAvatar dashed icon={Plus} tone="danger" />
          )
        }
        subtitle={subtitle}
        title={title}
        trailing={<Icon icon={ChevronRight} />}
      />
      {flag !== null && <IconLine icon={TriangleAlert} text={flag} tone="warning" />}
      {nobodyFree && <IconLine icon={UserX} text={NOBODY_FREE} tone="danger" />}
    </Card>
  );
}
