import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Code, Group, Stack } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog, Dialog, InlineRefusal, TextField } from '@/components/molecules';
import { FormDialog } from '@/components/organisms';
import { useCreateTrackerKey, useRevokeTrackerKey } from '@/hooks/tracker/useTrackerKeys';
import { type TrackerKey, trackerKeyBodySchema } from '@rigseat/domain/admin';

type Props = { onClose: () => void };

function NewKeyDialog({ secret, onClose }: Props & { secret: string }): ReactNode {
  const clipboard = useClipboard();
  return (
    <Dialog onClose={onClose} title="Copy the key now">
      <Stack>
        Paste it into the tracker. It is shown only this once.
        <Code fz="md" p="md" style={{ overflowWrap: 'anywhere', userSelect: 'all' }}>
          {secret}
        </Code>
        <InlineRefusal
          error={
            clipboard.error && {
              message: 'The browser would not copy it. Select the key and copy it yourself.',
            }
          }
        />
        <Group gap="sm" justify="flex-end">
          <Button onClick={onClose} variant="default">
            Done
          </Button>
          <Button data-autofocus onClick={() => clipboard.copy(secret)}>
            {clipboard.copied ? 'Copied' : 'Copy'}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

export function CreateKeyDialog({ onClose }: Props): ReactNode {
  const create = useCreateTrackerKey();
  const form = useForm({
    resolver: zodResolver(trackerKeyBodySchema),
    defaultValues: { name: 'Certification tracker' },
  });
  const [secret, setSecret] = useState('');
  if (secret) return <NewKeyDialog onClose={onClose} secret={secret} />;

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      onDone={({ key }) => setSecret(key)}
      submitLabel="Create"
      title="Create a key"
      write={create}
    >
      <TextField
        control={form.control}
        data-autofocus
        description="So that you can tell your keys apart."
        label="Name"
        name="name"
      />
    </FormDialog>
  );
}

export function RevokeKeyDialog({
  trackerKey,
  onClose,
}: Props & { trackerKey: TrackerKey }): ReactNode {
  const revoke = useRevokeTrackerKey();
  return (
    <ConfirmDialog
      confirmLabel="Revoke"
      input={trackerKey.id}
      onClose={onClose}
      title={`Revoke ${trackerKey.name}?`}
      write={revoke}
    >
      The key stops working at once. The dates that it has supplied stay.
    </ConfirmDialog>
  );
}
