import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import { useStoreSelector } from '@/store';
import type { Draft, DraftSummary } from '@/store/slices/drafts';
import type { Instant, SpotSummary } from '@rigseat/domain';

function differOnlyInTyping(before: Draft[], after: Draft[]): boolean {
  return (
    before.length === after.length &&
    before.every((draft, index) => shallowEqual(draft, { ...after[index], values: draft.values }))
  );
}

/** The account's unsent reports, in all its departments. Typing in one does not render the caller. */
export function useMyDrafts(): DraftSummary[] {
  const { accountId } = useCurrentMember();
  const drafts = useStoreSelector((state) => state.drafts.list, differOnlyInTyping);
  return drafts.filter((draft) => draft.accountId === accountId);
}

type OpenDraft = {
  draft: Draft;
  /** A blank one is not saved until something is typed. A gone one was filed or discarded. */
  stage: 'blank' | 'saved' | 'gone';
};

export function useDraft(spot: SpotSummary, clockedInAt: Instant): OpenDraft {
  const { accountId, departmentId } = useCurrentMember();
  const { timezone } = useDepartment();
  const saved = useStoreSelector(({ drafts }) =>
    drafts.list.find((draft) => draft.accountId === accountId && draft.spot.id === spot.id),
  );
  const [lastSaved, setLastSaved] = useState(saved);
  if (saved && saved !== lastSaved) setLastSaved(saved);

  if (saved) return { draft: saved, stage: 'saved' };
  if (lastSaved) return { draft: lastSaved, stage: 'gone' };

  const values = { endAt: null, callCount: '', notes: '', equipmentIssue: false };
  const subject = { accountId, departmentId, timezone, spot, clockedInAt };
  return { draft: { ...subject, values, submitted: null, refusal: null }, stage: 'blank' };
}
