import type { Store } from '@/store';
import {
  type DraftSummary,
  reportFiled,
  reportRefused,
  sendingEnded,
  sendingStarted,
} from '@/store/slices/drafts';
import type { Me, ReportBody } from '@rigseat/domain';

import type { Api } from './client';
import { isVerdict } from './errors';
import { fileReport } from './services/duty';

type Sender = {
  api: Api;
  store: Store;
  /** Whose session `api` has. */
  account: Me;
  /** The draft stays until this is done. */
  onFiled?: () => Promise<void>;
};

/** Tries once each report that the account has submitted, unless it is already on its way. */
export async function sendWaitingReports(sender: Sender): Promise<void> {
  const { list, spotIdsUnderWay } = sender.store.getState().drafts;
  const drafts = list.filter(
    ({ accountId, spot }) => accountId === sender.account.id && !spotIdsUnderWay.includes(spot.id),
  );
  await Promise.all(drafts.map((draft) => draft.submitted && send(sender, draft, draft.submitted)));
}

async function send(sender: Sender, draft: DraftSummary, report: ReportBody): Promise<void> {
  const { api, store, account, onFiled } = sender;
  const { departmentId, spot } = draft;
  // The server would answer 401, and so end each new session as soon as it began.
  if (!account.memberships.some((membership) => membership.departmentId === departmentId)) {
    store.dispatch(reportRefused({ sent: draft, reason: 'You are no longer in this department' }));
    return;
  }

  store.dispatch(sendingStarted(spot.id));
  try {
    await fileReport(api, { ...report, departmentId, spotId: spot.id });
    await onFiled?.();
    store.dispatch(reportFiled(draft));
  } catch (error) {
    if (isVerdict(error)) store.dispatch(reportRefused({ sent: draft, reason: error.message }));
  } finally {
    store.dispatch(sendingEnded(spot.id));
  }
}
