import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import { PUSH_EVENT } from '@rigseat/domain';

import { world } from './currentWorld';

/** For `expect.poll`, on a machine that may be busy. */
export const PATIENTLY = { interval: 10, timeout: 30_000 };

export function dial(token, url = world.url) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

/** A real socket that is signed in as this person, with what it has heard. */
export async function aPhoneOf(person, url = world.url) {
  const messages = [];
  const socket = dial(person.token, url).on(PUSH_EVENT, (message) => messages.push(message));

  async function hears(kind) {
    const find = () => messages.find((message) => message.kind === kind);
    await expect.poll(find, PATIENTLY).toBeDefined();
    return find();
  }
  await hears('connected');
  return { socket, messages, hears };
}
