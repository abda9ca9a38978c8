import { Drawer, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu } from 'lucide-react';
import type { ReactNode } from 'react';

import { BrandMark, IconButton } from '@/components/atoms';
import { SetUpBanner, Sidebar } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';

import classes from './styles.module.css';

type Props = { children: ReactNode };

export function SignedInLayout({ children }: Props): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  const { department } = useSession();

  return (
    <div className={classes.frame}>
      <a className={`${classes.skip} screen-only`} href="#content">
        Skip to the page
      </a>
      <header className={`${classes.side} screen-only`}>
        <Sidebar />
      </header>
      <header className={`${classes.top} screen-only`}>
        <BrandMark size={32} />
        <Text flex={1} fw={600} truncate>
          {department.name}
        </Text>
        <IconButton icon={Menu} label="Menu" onClick={menu.open} />
      </header>
      <Drawer.Root onClose={menu.close} opened={isMenuOpen} position="right" size="17rem">
        <Drawer.Overlay bg="var(--scrim)" />
        <Drawer.Content aria-label="Menu">
          <Sidebar onClose={menu.close} />
        </Drawer.Content>
      </Drawer.Root>
      <main className={classes.content} id="content">
        <SetUpBanner />
        {children}
      </main>
    </div>
  );
}
