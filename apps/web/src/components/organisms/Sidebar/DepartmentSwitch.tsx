import { Menu, Text, UnstyledButton } from '@mantine/core';
import { Check, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSession } from '@/context/SessionContext';
import { officerMemberships, switchDepartment } from '@/utils/chosenDepartment';

import classes from './styles.module.css';

export function DepartmentSwitch(): ReactNode {
  const { me, department } = useSession();
  const memberships = officerMemberships(me);
  const name = (
    <Text flex={1} fw={600} lineClamp={2} size="sm">
      {department.name}
    </Text>
  );

  if (memberships.length === 1) return <div className={classes.department}>{name}</div>;

  return (
    <Menu width="target">
      <Menu.Target>
        <UnstyledButton
          aria-label={`${department.name}: switch department`}
          className={classes.department}
        >
          {name}
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {memberships.map(({ departmentId, departmentName }) => (
          <Menu.Item
            key={departmentId}
            onClick={() => switchDepartment(departmentId)}
            rightSection={departmentId === department.id && <Check size={16} />}
          >
            {departmentName}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
