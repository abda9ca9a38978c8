import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { UnsavedGuard } from '@/components/molecules';
import { Form } from '@/components/organisms';
import { Page } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useSaveSettings } from '@/hooks/department/useDepartmentWrites';

import { DepartmentSection } from './DepartmentSection';
import { HoursSection } from './HoursSection';
import { settingsSchema } from './settingsForm';
import { SignUpSection } from './SignUpSection';
import classes from './styles.module.css';

export function SettingsPage(): ReactNode {
  const { department } = useSession();
  const save = useSaveSettings();
  const form = useForm({ resolver: zodResolver(settingsSchema), defaultValues: department });

  const saveBar = form.formState.isDirty && (
    <Group className={classes.saveBar} gap="sm" justify="flex-end">
      <UnsavedGuard />
      <Text flex={1} fw={600} visibleFrom="xs">
        You have unsaved changes
      </Text>
      <Button onClick={() => form.reset()} variant="default">
        Discard
      </Button>
      <Button loading={save.isPending} type="submit">
        Save
      </Button>
    </Group>
  );

  return (
    <Page description="The rules that the phone app holds your crew to." narrow title="Settings">
      <Form actions={saveBar} form={form} onDone={(saved) => form.reset(saved)} write={save}>
        <DepartmentSection control={form.control} />
        <SignUpSection control={form.control} />
        <HoursSection control={form.control} />
      </Form>
    </Page>
  );
}
