import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/atoms';
import { ConfirmDialog, IconLine } from '@/components/molecules';
import { useMyDrafts } from '@/hooks/reports/useDrafts';
import { useSignOut } from '@/hooks/session/useSignOut';
import { countOf } from '@rigseat/domain';

export function SignOutCard(): ReactNode {
  const signOut = useSignOut();
  const unsentCount = useMyDrafts().length;
  const [isAsking, setIsAsking] = useState(false);

  const question =
    unsentCount > 0
      ? {
          message: `You have ${countOf(unsentCount, 'unsent report')}, which signing out deletes from this phone.`,
          confirmLabel: 'Delete and sign out',
        }
      : {
          message: 'This phone stops getting your reminders and calls for help.',
          confirmLabel: 'Yes, sign out',
        };

  return (
    <>
      <Card onPress={() => setIsAsking(true)}>
        <IconLine icon={LogOut} text="Sign out" tone="danger" />
      </Card>
      {isAsking && (
        <ConfirmDialog
          {...question}
          cancelLabel="Stay signed in"
          destructive
          onCancel={() => setIsAsking(false)}
          onConfirm={signOut}
          title="Sign out?"
        />
      )}
    </>
  );
}
