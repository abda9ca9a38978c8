import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { AppText, Button, Card } from '@/components/atoms';
import { BlankSlate, IconLine, InlineRefusal } from '@/components/molecules';
import { CalendarLinkActions } from '@/components/organisms';
import { QueryScroll, StackScreen } from '@/components/templates';
import { useCalendarLink, useCreateCalendarLink } from '@/hooks/settings/useCalendarLink';

export function CalendarSubscriptionScreen(): ReactNode {
  const query = useCalendarLink();
  const create = useCreateCalendarLink();

  return (
    <StackScreen query={query} title="Calendar subscription">
      <QueryScroll query={query} skeletonHeights={[180, 44]}>
        {({ url }) => (
          <>
            <BlankSlate
              hint="A private link keeps your calendar in step with your shifts, in all your departments."
              icon={CalendarSync}
              title="Your shifts in your own calendar"
            />
            {url === null ? (
              <>
                <Button
                  busy={create.isBusy}
                  disabled={create.isOffline}
                  label="Create link"
                  onPress={create.run}
                />
                <InlineRefusal error={create.error} />
              </>
            ) : (
              <>
                <Card gap="sm">
                  <IconLine icon={Lock} text="Anyone with this link can see your shifts" />
                  <AppText selectable tone="quiet" variant="caption">
                    {url}
                  </AppText>
                </Card>
                <CalendarLinkActions url={url} />
              </>
            )}
          </>
        )}
      </QueryScroll>
    </StackScreen>
  );
}
