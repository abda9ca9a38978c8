import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { BlankSlate } from '@/components/molecules';
import { noRecipients } from '@rigseat/domain';

export function NobodyToAlert(): ReactNode {
  return (
    <BlankSlate
      hint="Find cover looks for someone on duty who could move here."
      icon={UserX}
      title={noRecipients().message}
    />
  );
}
