import { openSpotFanOut } from '../features/alerts/alertOpenSpots';
import { mailAlerts, pushAlerts } from '../features/alerts/deliver';
import { finishFanOut } from '../features/alerts/fanOut';
import { mailReset } from '../features/auth/passwordReset';
import { purgeSignIns } from '../features/auth/purgeSignIns';
import { lockAndReview } from '../features/flags/lockAndReview';
import { helpFanOut } from '../features/help/helpFanOut';
import { mailInvitation } from '../features/invitations/mailInvitation';
import { publishNextStep } from '../features/publishing/publishNextStep';
import { listMembersToRemind } from '../features/reminders/queries';
import { sendReminders } from '../features/reminders/sendReminders';
import { lapseStartedTrades } from '../features/sweeps/lapseStartedTrades';
import { findMorningRounds, sendMorningRound } from '../features/sweeps/morningRound';
import { purgeAlerts } from '../features/sweeps/purgeAlerts';
import { listMembersToReview, listStartedTrades } from '../features/sweeps/queries';
import type { Services } from '../services';
import { PRIORITY, tidyJobs } from './queries';
import { sweep } from './sweep';

/** What a job does. It may run more than once, and is retried with back-off when it throws. */
export type Task = (services: Services, payload: unknown) => Promise<void>;

export const tasks: Record<string, Task> = {
  [openSpotFanOut.task]: (services, job) => finishFanOut(services, openSpotFanOut, job),
  [helpFanOut.task]: (services, job) => finishFanOut(services, helpFanOut, job),
  pushAlerts,
  publishNextStep,
  ...sweep('reminders', { find: listMembersToRemind, act: sendReminders }),
  ...sweep('startedTrades', { find: listStartedTrades, act: lapseStartedTrades }),
  ...sweep('morningRounds', {
    find: findMorningRounds,
    act: sendMorningRound,
    priority: PRIORITY.bulk,
  }),
  ...sweep('flags', { find: listMembersToReview, act: lockAndReview, priority: PRIORITY.bulk }),
  purgeSignIns,
  purgeAlerts,
  tidyJobs: ({ db }) => tidyJobs(db),
};

/** These have workers of their own, so that a slow mail server holds up nothing else. */
export const mailTasks: Record<string, Task> = {
  mailAlerts,
  mailInvitation,
  mailReset,
};
