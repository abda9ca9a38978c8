import { Card, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

import { BrandMark } from '@/components/atoms';

import { MonthPicture } from './MonthPicture';
import classes from './styles.module.css';

type Props = { title: string; description?: ReactNode; footer?: ReactNode; children: ReactNode };

/** The frame of every page outside a department: one card beside Rigseat's picture. */
export function AccountLayout({ title, description, footer, children }: Props): ReactNode {
  useDocumentTitle(`${title} · Rigseat`);

  return (
    <main className={classes.frame}>
      <Stack className={classes.column} gap="xl">
        <Group wrap="nowrap">
          <BrandMark size={56} />
          <div>
            <Text fw={700} fz={26} lh={1.2}>
              Rigseat
            </Text>
            <Text c="quiet">Shifts for fire and EMS crews</Text>
          </div>
        </Group>
        <Card padding={24}>
          <Stack>
            <div>
              <Title fz={22}>{title}</Title>
              {description && (
                <Text c="quiet" mt={6}>
                  {description}
                </Text>
              )}
            </div>
            {children}
          </Stack>
        </Card>
        {footer && (
          <Text c="quiet" size="sm" ta="center">
            {footer}
          </Text>
        )}
      </Stack>
      <MonthPicture />
    </main>
  );
}
