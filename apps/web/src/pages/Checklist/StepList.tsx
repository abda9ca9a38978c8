import { Box, Card, Group, Text, Title, VisuallyHidden } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { DialogButton } from '@/components/molecules';

import type { Step, StepAction } from './steps';
import classes from './styles.module.css';

type Props = { steps: Step[] };

function ActionButton({ action, isMain }: { action: StepAction; isMain: boolean }): ReactNode {
  const variant = isMain ? 'filled' : 'light';
  if ('to' in action)
    return (
      <LinkButton to={action.to} variant={variant}>
        {action.label}
      </LinkButton>
    );
  return (
    <DialogButton dialog={action.dialog} variant={variant}>
      {action.label}
    </DialogButton>
  );
}

export function StepList({ steps }: Props): ReactNode {
  const next = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      <Group gap={6} wrap="nowrap">
        {steps.map(({ title }, index) => (
          <span className={classes.bar} data-done={index < doneCount} key={title} />
        ))}
        <Text fw={600} ml="xs">
          {doneCount} of {steps.length} done
        </Text>
      </Group>
      <Card component="ol" m={0} padding={0}>
        {steps.map((step, index) => (
          <li aria-current={step === next && 'step'} className={classes.step} key={step.title}>
            <span aria-hidden className={classes.mark} data-done={step.isDone}>
              {step.isDone ? <Check size={18} strokeWidth={2.6} /> : index + 1}
            </span>
            <Group flex={1} gap="sm" miw={0}>
              <Box flex="1 1 16rem" miw={0}>
                <Title order={2} size="h3">
                  {step.title}
                  {step.isDone && <VisuallyHidden>: done</VisuallyHidden>}
                </Title>
                <Text c="quiet">{step.detail}</Text>
              </Box>
              <Group gap="xs">
                {step.actions.map((action, place) => (
                  <ActionButton
                    action={action}
                    isMain={step === next && place === 0}
                    key={action.label}
                  />
                ))}
              </Group>
            </Group>
          </li>
        ))}
      </Card>
    </>
  );
}
