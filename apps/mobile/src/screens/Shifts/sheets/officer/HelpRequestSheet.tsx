import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Button, Row } from '@/components/atoms';
import { FormField, InlineRefusal, OfflineNote, SpotHeading } from '@/components/molecules';
import { ListSheet } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useHelpPreview, useRequestHelp } from '@/hooks/staffing/useHelp';
import { useNow } from '@/hooks/time/useNow';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { type OnHomeShift, toCallList } from '@/utils/spots/callList';
import { countOf, formatTime, helpBodySchema } from '@rigseat/domain';

import type { SheetProps } from '../types';
import { CallListLine } from './CallListLine';
import { LastRequestNote } from './LastRequestNote';
import { MoveMemberSheet } from './MoveMemberSheet';
import { NobodyToAlert } from './NobodyToAlert';

export function HelpRequestSheet({ spot, onOpen, onClose }: SheetProps): ReactNode {
  const { timezone } = useDepartment();
  const now = useNow();
  const query = useHelpPreview(spot.id);
  const request = useRequestHelp();
  const form = useForm({ resolver: zodResolver(helpBodySchema), defaultValues: { message: '' } });
  const discard = useDiscardQuestion(form.formState.isDirty);
  const [moved, setMoved] = useState<OnHomeShift | null>(null);

  if (moved)
    return (
      <MoveMemberSheet onBack={() => setMoved(null)} onDone={onClose} person={moved} spot={spot} />
    );

  const { recipients = [], lastRequest, nextRequestAt } = query.data ?? {};
  const waitsUntil = nextRequestAt && now < nextRequestAt ? nextRequestAt : undefined;
  const send = form.handleSubmit(({ message }) =>
    request.run({ spotId: spot.id, message }, () => form.reset()),
  );

  const header = (
    <>
      <SpotHeading spot={spot} />
      {lastRequest && <LastRequestNote {...lastRequest} />}
      {recipients.length > 0 && !waitsUntil && (
        <FormField control={form.control} label="Message (optional)" multiline name="message" />
      )}
    </>
  );

  const footer = (
    <>
      {request.error ? <InlineRefusal error={request.error} /> : <OfflineNote />}
      <Row wrap>
        <Button
          disabled={request.isOffline}
          label="Find cover"
          onPress={() => discard.askBefore(() => onOpen({ name: 'cover', spot }))}
          style={styles.share}
          variant={recipients.length > 0 ? 'outlined' : 'filled'}
        />
        {recipients.length > 0 && (
          <Button
            busy={request.isBusy}
            disabled={request.isOffline}
            label={`Send to ${countOf(recipients.length, 'member')}`}
            lockedReason={waitsUntil && `Send again at ${formatTime(waitsUntil, timezone)}`}
            onPress={send}
            style={styles.share}
          />
        )}
      </Row>
    </>
  );

  return (
    <>
      <ListSheet
        empty={<NobodyToAlert />}
        footer={query.data && footer}
        header={header}
        items={query.data && toCallList(query.data, waitsUntil !== undefined)}
        keyOf={(entry) => entry.id}
        onClose={() => discard.askBefore(onClose)}
        query={query}
        renderItem={(entry) => <CallListLine entry={entry} key={entry.id} onMove={setMoved} />}
        title="Request help"
      />
      {discard.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  // Narrow enough to share one line at 320 points, where the keyboard leaves room for no more.
  share: { flexGrow: 1, paddingHorizontal: space.sm },
});
