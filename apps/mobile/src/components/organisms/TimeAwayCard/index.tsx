import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Card, IconAvatar, IconButton } from '@/components/atoms';
import { InlineRefusal, ListRow } from '@/components/molecules';
import { useRemoveTimeAway } from '@/hooks/settings/useTimeAway';
import { describeTimeAway } from '@/utils/timeAway';
import type { TimeAway } from '@rigseat/domain';

type Props = { away: TimeAway };

export function TimeAwayCard({ away }: Props): ReactNode {
  const remove = useRemoveTimeAway();
  const { title, subtitle } = describeTimeAway(away);

  return (
    <Card gap="sm">
      <ListRow
        leading={<IconAvatar icon={away.kind === 'dates' ? CalendarOff : Repeat} />}
        subtitle={subtitle}
        title={title}
        trailing={
          <IconButton
            disabled={remove.isOffline || remove.isBusy}
            icon={Trash}
            label={`Remove ${title}`}
            onPress={() => remove.run(away.id)}
            tone="quiet"
          />
        }
      />
      <InlineRefusal error={remove.error} />
    </Card>
  );
}
