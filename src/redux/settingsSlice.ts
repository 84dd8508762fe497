import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../survey/settings';
import type { Settings } from '../survey/types';
import { storageOpened } from './actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storageOpened, (_state, action) => action.payload.settings);
  },
});

export const { settingsChanged } = settingsSlice.actions;
