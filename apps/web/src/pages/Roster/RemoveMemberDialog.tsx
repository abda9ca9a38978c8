import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useRemoveMember } from '@/hooks/members/useMemberWrites';
import { useRemovalPreview } from '@/hooks/members/useRemovalPreview';
import { countOf, describeSpot } from '@rigseat/domain';
import type { Member } from '@rigseat/domain/admin';

import classes from './styles.module.css';

type Props = { member: Member; onClose: () => void };

export function RemoveMemberDialog({ member, onClose }: Props): ReactNode {
  const { timezone } = useSession().department;
  const preview = useRemovalPreview(member.id);
  const remove = useRemoveMember();

  return (
    <ConfirmDialog
      confirmLabel="Remove"
      disabled={!preview.data}
      input={member.id}
      onClose={onClose}
      title={`Remove ${member.displayName}?`}
      write={remove}
    >
      <Text>
        They lose their access, and their trades are cancelled. Shifts that they worked stay in the
        reports.
      </Text>
      <QueryView
        empty={<Text fw={600}>No spots will open.</Text>}
        isEmpty={({ spots }) => spots.length === 0}
        query={preview}
      >
        {({ spots }) => (
          <>
            <Text c="warning" fw={600}>
              {countOf(spots.length, 'spot')} will open
            </Text>
            <ul aria-label="Spots that will open" className={classes.spots} tabIndex={0}>
              {spots.map((spot) => (
                <li key={spot.id}>{describeSpot(spot, timezone)}</li>
              ))}
            </ul>
          </>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
