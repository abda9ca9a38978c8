import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';

import { Button, Card, Icon, IconAvatar } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { WelcomeScreen } from '@/components/templates';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useStoreDispatch } from '@/store';
import { departmentChosen } from '@/store/slices/session';
import { roleNames } from '@/utils/roleNames';
import type { Membership } from '@rigseat/domain';

type Props = { memberships: Membership[] };

export function DepartmentPickerScreen({ memberships }: Props): ReactNode {
  const dispatch = useStoreDispatch();
  const signOut = useSignOut({ keepsDrafts: true });

  return (
    <WelcomeScreen subtitle="You can switch at any time in Settings." title="Choose a department">
      {memberships.map(({ departmentId, departmentName, role }) => (
        <Card key={departmentId} onPress={() => dispatch(departmentChosen(departmentId))}>
          <ListRow
            leading={<IconAvatar icon={Warehouse} />}
            subtitle={roleNames[role]}
            title={departmentName}
            trailing={<Icon icon={ChevronRight} />}
          />
        </Card>
      ))}
      <Button label="Sign out" onPress={signOut} variant="text" />
    </WelcomeScreen>
  );
}
