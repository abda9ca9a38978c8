import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { NotificationTarget } from '@/services/types';

import { sessionEnded } from './session';

export const savedNotificationsSchema = z.object({ hasPutOffPermission: z.boolean() });

type State = z.infer<typeof savedNotificationsSchema> & {
  tapped: NotificationTarget | null;
  /** A tap that would close a sheet with typed text. It waits for the member's word. */
  heldTap: NotificationTarget | null;
  sheetsWithText: number;
};

const initialState: State = {
  hasPutOffPermission: false,
  tapped: null,
  heldTap: null,
  sheetsWithText: 0,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionPutOff(state) {
      state.hasPutOffPermission = true;
    },
    notificationTapped(state, { payload: target }: PayloadAction<NotificationTarget>) {
      state.tapped = target;
      state.heldTap = null;
    },
    tapFollowed(state) {
      state.tapped = null;
    },
    tapHeld(state, { payload: target }: PayloadAction<NotificationTarget>) {
      state.heldTap = target;
    },
    tapDropped(state) {
      state.heldTap = null;
    },
    sheetTextTyped(state) {
      state.sheetsWithText += 1;
    },
    sheetTextGone(state) {
      state.sheetsWithText -= 1;
    },
  },
  extraReducers(builder) {
    // A sheet takes itself off the count as it goes.
    builder.addCase(sessionEnded, ({ sheetsWithText }) => ({ ...initialState, sheetsWithText }));
  },
});

export const {
  notificationTapped,
  permissionPutOff,
  sheetTextGone,
  sheetTextTyped,
  tapDropped,
  tapFollowed,
  tapHeld,
} = notificationsSlice.actions;
