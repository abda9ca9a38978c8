import { expect } from '@playwright/test';

/** Reads `mails` as their recipients would. Each waits for its mail, and takes it out. */
export function inboxOf(mails) {
  async function take(address, subject) {
    const find = () =>
      mails.findIndex((mail) => mail.to.value[0].address === address && subject.test(mail.subject));
    await expect
      .poll(find, { message: `${address} gets ${subject}`, intervals: [50] })
      .not.toBe(-1);
    return mails.splice(find(), 1)[0].text;
  }
  const linkIn = (text) => /http\S+token=\S+/.exec(text)[0];

  return {
    invitationLink: async (address) => linkIn(await take(address, /^Join /)),
    resetLink: async (address) => linkIn(await take(address, /^Reset /)),
    code: async (address) => /\b\d{6}\b/.exec(await take(address, /sign-in code$/))[0],
  };
}
