import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { Linking, Share } from 'react-native';

import { Button } from '@/components/atoms';
import { ConfirmDialog, IconLine } from '@/components/molecules';
import { useRevokeCalendarLink } from '@/hooks/settings/useCalendarLink';

type Props = { url: string };

const NO_CALENDAR_APP =
  "No app on this phone takes the link. Share it to a computer and add it on your calendar's website.";
const NO_SHARING = "Sharing didn't open. Press and hold the link to copy it.";

export function CalendarLinkActions({ url }: Props): ReactNode {
  const revoke = useRevokeCalendarLink();
  const [isAsking, setIsAsking] = useState(false);
  const [advice, setAdvice] = useState<string | null>(null);

  function subscribe(): void {
    // An https link would import today's shifts once. A webcal link subscribes.
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => setAdvice(NO_CALENDAR_APP));
  }

  function share(): void {
    Share.share({ message: url }).catch(() => setAdvice(NO_SHARING));
  }

  return (
    <>
      <Button icon={CalendarPlus} label="Subscribe" onPress={subscribe} />
      <Button icon={Share2} label="Share link" onPress={share} variant="outlined" />
      {advice !== null && <IconLine icon={Info} text={advice} tone="warning" />}
      <Button
        disabled={revoke.isOffline}
        label="Revoke link"
        onPress={() => setIsAsking(true)}
        variant="text"
      />
      {isAsking && (
        <ConfirmDialog
          cancelLabel="Keep it"
          confirmLabel="Yes, revoke"
          destructive
          message="Calendars that use it stop getting your shifts. You can create a new link afterwards."
          onCancel={() => setIsAsking(false)}
          onConfirm={revoke.run}
          title="Revoke this link?"
          write={revoke}
        />
      )}
    </>
  );
}
