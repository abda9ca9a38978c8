import { Group, Stack, Text } from '@mantine/core';
import { CalendarCheck, LogIn, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconAvatar } from '@/components/atoms';

type Props = { email: string };

export function PhoneSteps({ email }: Props): ReactNode {
  const steps = [
    { icon: Smartphone, text: 'Open Rigseat on your iPhone or Android phone.' },
    { icon: LogIn, text: `Sign in as ${email}.` },
    { icon: CalendarCheck, text: 'See who is on, and sign up for open spots.' },
  ];

  return (
    <Stack component="ol" gap="sm" m={0} p={0}>
      {steps.map(({ icon, text }) => (
        <Group component="li" gap="sm" key={text} wrap="nowrap">
          <IconAvatar icon={icon} />
          <Text miw={0}>{text}</Text>
        </Group>
      ))}
    </Stack>
  );
}
