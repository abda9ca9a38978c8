import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useApi } from '@/context/ApiContext';
import { isVerdict } from '@/data/errors';
import { queryKeys } from '@/data/queryKeys';
import { fileReport } from '@/data/services/duty';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { type DraftSummary, reportFiled, reportRefused } from '@/store/slices/drafts';
import { announceSuccess } from '@/utils/announceSuccess';
import type { ReportBody } from '@rigseat/domain';

import { useIsOffline } from '../connection/useIsOffline';
import { useMyDrafts } from './useDrafts';

const RETRY_MS = 30_000;

/** Sends each submitted report until the server takes or refuses it. The server files a repeat once. */
export function useReportOutbox(): void {
  const api = useApi();
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const memberships = useStoreSelector((state) => state.session.account?.memberships);
  const drafts = useMyDrafts();
  const waitingCount = drafts.filter((draft) => draft.submitted).length;
  const spotsUnderWay = useRef(new Set<string>());

  async function send(draft: DraftSummary, report: ReportBody): Promise<void> {
    const { departmentId, spot } = draft;
    // The server would answer 401, and so end each new session as soon as it began.
    if (!memberships?.some((membership) => membership.departmentId === departmentId)) {
      dispatch(reportRefused({ sent: draft, reason: 'You are no longer in this department' }));
      return;
    }

    spotsUnderWay.current.add(spot.id);
    try {
      await fileReport(api, { ...report, departmentId, spotId: spot.id });
      await queryClient.invalidateQueries({ queryKey: queryKeys.schedule });
      dispatch(reportFiled(draft));
      announceSuccess('Your report is filed');
    } catch (error) {
      if (isVerdict(error)) dispatch(reportRefused({ sent: draft, reason: error.message }));
    } finally {
      spotsUnderWay.current.delete(spot.id);
    }
  }

  const sendWaiting = useEffectEvent(() => {
    for (const draft of drafts) {
      const isUnderWay = spotsUnderWay.current.has(draft.spot.id);
      if (draft.submitted && !isUnderWay) void send(draft, draft.submitted);
    }
  });

  useEffect(() => {
    if (isOffline || waitingCount === 0) return;
    sendWaiting();
    const timer = setInterval(() => sendWaiting(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOffline, waitingCount]);
}
