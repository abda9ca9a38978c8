import { useUnreadAlertCount } from './alerts/useAlerts';
import { useMyDrafts } from './reports/useDrafts';
import { useApprovalCount, useGiveaways } from './trades/useTradeLists';

/** How many things wait for the member behind each tab. */
export function useTabCounts(): { myShifts: number; giveaways: number; alerts: number } {
  const offers = useGiveaways().data?.trades ?? [];

  return {
    myShifts: useMyDrafts().length,
    giveaways: offers.filter((offer) => !offer.refusal).length + useApprovalCount(),
    alerts: useUnreadAlertCount(),
  };
}
