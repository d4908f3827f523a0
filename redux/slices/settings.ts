import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Settings } from '@/domain/settings';
import { loaded } from './session';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_, action: PayloadAction<Settings>): Settings => action.payload,
  },
  extraReducers: (builder) => builder.addCase(loaded, (_, action) => action.payload.settings),
});

export const { settingsSaved } = settingsSlice.actions;
