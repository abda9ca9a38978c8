import { world } from './currentWorld';

export const ALL_ON = {
  reminderPush: true,
  reminderEmail: true,
  openSpotPush: true,
  openSpotEmail: true,
  leadHours: 12,
};

export function noticesTo(person) {
  return world.pushes
    .filter(({ accountId }) => accountId === person.accountId)
    .map(({ message }) => message.notice);
}

/** How many messages have gone to this person by each channel. */
export function countSentTo(person) {
  return {
    pushes: noticesTo(person).length,
    mails: world.mails.filter(({ to }) => to === person.email).length,
  };
}

export function sweepAt(wallClock) {
  world.setTime(wallClock);
  return world.runSweeps();
}
