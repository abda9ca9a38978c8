import { Group, Text } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { BrandMark, IconButton } from '@/components/atoms';
import { useSession } from '@/context/SessionContext';
import { menuFor } from '@/navigation/menu';

import { AccountMenu } from './AccountMenu';
import { DepartmentSwitch } from './DepartmentSwitch';
import classes from './styles.module.css';

type Props = { onClose?: () => void };

export function Sidebar({ onClose }: Props): ReactNode {
  const { isAdmin } = useSession();

  return (
    <div className={classes.sidebar}>
      <Group gap="xs" h={44} pl="xs">
        <BrandMark size={32} />
        <Text flex={1} fw={700} size="xl">
          Rigseat
        </Text>
        {onClose && <IconButton icon={X} label="Close the menu" onClick={onClose} />}
      </Group>
      <DepartmentSwitch />
      <nav aria-label="Main" className={classes.sections}>
        {menuFor(isAdmin).map(({ title, entries }) => (
          <div aria-label={title} key={title} role="group">
            <div aria-hidden className={classes.title}>
              {title}
            </div>
            {entries.map(({ label, to, icon: Icon }) => (
              <NavLink className={classes.link} key={to} onClick={onClose} to={to}>
                <Icon />
                {label}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <AccountMenu />
    </div>
  );
}
