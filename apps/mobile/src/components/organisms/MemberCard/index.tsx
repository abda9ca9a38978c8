import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Avatar, Card } from '@/components/atoms';
import { LinkRow, ListRow } from '@/components/molecules';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { departmentChosen } from '@/store/slices/session';
import { joinFacts } from '@/utils/joinFacts';
import { roleNames } from '@/utils/roleNames';

/** Who is signed in, and in which department. */
export function MemberCard(): ReactNode {
  const dispatch = useStoreDispatch();
  const { displayName, role, departmentName } = useCurrentMember();
  const departmentCount = useStoreSelector(
    (state) => state.session.account?.memberships.length ?? 0,
  );

  return (
    <Card gap="sm">
      <ListRow
        leading={<Avatar name={displayName} />}
        subtitle={joinFacts(roleNames[role], departmentName)}
        title={displayName}
      />
      {departmentCount > 1 && (
        <>
          <Divider bold />
          <LinkRow
            icon={Warehouse}
            onPress={() => dispatch(departmentChosen(null))}
            title="Switch department"
          />
        </>
      )}
    </Card>
  );
}
