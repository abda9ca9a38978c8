import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ThemeName } from '@/assets/theme';

import { accountForgotten } from './session';

export const preferencesSchema = z.object({
  theme: z.enum(['dark', 'light']),
  /** A station's name, or null for all of them. */
  stationByDepartment: z.record(z.string(), z.string().nullable()),
});

const initialState: z.infer<typeof preferencesSchema> = { theme: 'dark', stationByDepartment: {} };

type StationChoice = { departmentId: string; station: string | null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(preferences, { payload: theme }: PayloadAction<ThemeName>) {
      preferences.theme = theme;
    },
    stationChosen(preferences, { payload }: PayloadAction<StationChoice>) {
      preferences.stationByDepartment[payload.departmentId] = payload.station;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountForgotten, (preferences) => {
      preferences.stationByDepartment = {};
    });
  },
});

export const { stationChosen, themeChosen } = preferencesSlice.actions;
