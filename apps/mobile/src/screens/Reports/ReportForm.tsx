import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { SpotTitle } from '@/components/molecules';
import { DiscardDraft, DraftTrouble, ReportFields, WaitingReport } from '@/components/organisms';
import { ScrollBody, StackScreen } from '@/components/templates';
import { useDraft } from '@/hooks/reports/useDrafts';
import type { ScreenProps } from '@/navigation/routes';
import type { Draft } from '@/store/slices/drafts';
import { formatMoment, formatTime, reportDeadline } from '@rigseat/domain';

function describeDuty({ spot, clockedInAt, timezone }: Draft): string {
  const deadline = formatMoment(reportDeadline(spot), timezone);
  return `Clocked in ${formatTime(clockedInAt, timezone)} · due ${deadline}`;
}

export function ReportFormScreen({ navigation, route }: ScreenProps<'ReportForm'>): ReactNode {
  const { draft, stage } = useDraft(route.params.spot, route.params.clockedInAt);
  const isFocused = useIsFocused();
  const body = useRef<ScrollView>(null);
  const [isTypingNotes, setIsTypingNotes] = useState(false);

  useEffect(() => {
    if (stage === 'gone' && isFocused) navigation.goBack();
  }, [isFocused, navigation, stage]);

  // The notes and Submit come last, so this keeps both above the keyboard as the notes grow.
  function keepNotesInView(): void {
    if (isTypingNotes) body.current?.scrollToEnd();
  }

  if (draft.submitted && isTypingNotes) setIsTypingNotes(false);

  return (
    <StackScreen title="Shift report">
      <ScrollBody onContentSizeChange={keepNotesInView} onLayout={keepNotesInView} ref={body}>
        <SpotTitle detail={describeDuty(draft)} spot={draft.spot} zone={draft.timezone} />
        <DraftTrouble refusal={draft.refusal} />
        {draft.submitted ? (
          <WaitingReport draft={draft} onDone={navigation.goBack} report={draft.submitted} />
        ) : (
          <>
            <ReportFields draft={draft} onNotesFocus={setIsTypingNotes} />
            {stage === 'saved' && <DiscardDraft draft={draft} />}
          </>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
