import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button, Card, FieldError } from '@/components/atoms';
import { DateTimeField, FormField, SwitchRow } from '@/components/molecules';
import { useReportForm } from '@/hooks/reports/useReportForm';
import type { Draft } from '@/store/slices/drafts';
import { LIMITS } from '@rigseat/domain';

type Props = { draft: Draft; onNotesFocus: (isFocused: boolean) => void };

/** "1,204 of 2,000" */
function describeLength(notes: string): string {
  return [notes.length, LIMITS.notesLength].map((n) => n.toLocaleString('en-US')).join(' of ');
}

export function ReportFields({ draft, onNotesFocus }: Props): ReactNode {
  const { control, suggestedEnd, hasFaults, submit } = useReportForm(draft);

  return (
    <Card gap="lg">
      <Controller
        control={control}
        name="endAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            error={fieldState.error?.message}
            label="End"
            onChange={field.onChange}
            value={field.value ?? suggestedEnd}
            zone={draft.timezone}
          />
        )}
      />
      <FormField
        control={control}
        keyboardType="number-pad"
        label="Call count"
        name="callCount"
        placeholder={`0 to ${LIMITS.callCount}`}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="equipmentIssue"
        render={({ field }) => (
          <SwitchRow
            description="Alerts the officers, with your notes"
            label="Equipment issue"
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      <FormField
        control={control}
        hint={describeLength(draft.values.notes)}
        label="Notes"
        multiline
        name="notes"
        onEndEditing={() => onNotesFocus(false)}
        onFocus={() => onNotesFocus(true)}
        placeholder="Optional"
      />
      {hasFaults && <FieldError message="Check what is marked above." />}
      <Button label="Submit" onPress={submit} />
    </Card>
  );
}
