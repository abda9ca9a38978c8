import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { NotificationTarget } from '@/services/types';

import { sessionEnded } from './session';

export const savedNotificationsSchema = z.object({ hasPutOffPermission: z.boolean() });

type State = z.infer<typeof savedNotificationsSchema> & { tapped: NotificationTarget | null };

const initialState: State = { hasPutOffPermission: false, tapped: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionPutOff(state) {
      state.hasPutOffPermission = true;
    },
    notificationTapped(state, { payload: target }: PayloadAction<NotificationTarget>) {
      state.tapped = target;
    },
    tapFollowed(state) {
      state.tapped = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { notificationTapped, permissionPutOff, tapFollowed } = notificationsSlice.actions;
