/** Cron patterns, in UTC. Each task finds what is due by the clock, so a missed run loses nothing. */
export const schedule: Record<string, string> = {
  reminders: '* * * * *',
  startedTrades: '* * * * *',
  tidyJobs: '* * * * *',
  morningRounds: '*/5 * * * *',
  flags: '*/10 * * * *',
  purgeAlerts: '23 * * * *',
  purgeSignIns: '43 8 * * *',
};
