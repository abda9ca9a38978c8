import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { AppText, Button } from '@/components/atoms';
import { BlankSlate } from '@/components/molecules';
import { TimeAwayCard, TimeAwaySheet } from '@/components/organisms';
import { QueryScroll, StackScreen } from '@/components/templates';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useTimeAway } from '@/hooks/settings/useTimeAway';

export function TimeAwayScreen(): ReactNode {
  const query = useTimeAway();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <StackScreen query={query} title="Time away">
      <QueryScroll query={query}>
        {({ timeAway }) => (
          <>
            <AppText tone="quiet">
              Open-spot alerts skip these hours, and officers call you last. Shifts that you already
              hold stay yours.
            </AppText>
            {timeAway.length === 0 && (
              <BlankSlate
                hint="Add a vacation, or the weekly hours of a job or class."
                icon={CalendarOff}
                title="No time away"
              />
            )}
            {timeAway.map((away) => (
              <TimeAwayCard away={away} key={away.id} />
            ))}
            <Button
              disabled={isOffline}
              icon={Plus}
              label="Add time away"
              onPress={() => setIsAdding(true)}
            />
          </>
        )}
      </QueryScroll>
      {isAdding && <TimeAwaySheet onClose={() => setIsAdding(false)} />}
    </StackScreen>
  );
}
