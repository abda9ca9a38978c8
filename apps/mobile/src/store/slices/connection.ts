import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

// The Date header has whole seconds and takes a while to arrive.
const CLOCK_NOISE_MS = 5000;

export const savedConnectionSchema = z.object({ clockOffsetMs: z.number() });

/** The system or a failed request takes the app offline. Only an answer brings it back. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, ignoresAnswers: false, clockOffsetMs: 0 },
  reducers: {
    /** An answer that was already on its way must not undo this. */
    signalLost(connection) {
      connection.isOnline = false;
      connection.ignoresAnswers = true;
    },
    retryStarted(connection) {
      connection.ignoresAnswers = false;
    },
    connectionLost(connection) {
      connection.isOnline = false;
    },
    serverAnswered(connection, { payload }: PayloadAction<{ clockOffsetMs: number }>) {
      if (!connection.ignoresAnswers) connection.isOnline = true;
      if (Math.abs(payload.clockOffsetMs - connection.clockOffsetMs) > CLOCK_NOISE_MS) {
        connection.clockOffsetMs = payload.clockOffsetMs;
      }
    },
  },
});

export const { connectionLost, retryStarted, serverAnswered, signalLost } = connectionSlice.actions;
