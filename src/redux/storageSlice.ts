import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SaveOutcome } from '../db/writeQueue';
import { storageOpened } from './actions';

export interface StorageState {
  status: 'opening' | 'open' | 'failed' | 'newerVersion';
  hasSaveFailed: boolean;
}

const initialState: StorageState = { status: 'opening', hasSaveFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpenFailed(state, action: PayloadAction<'failed' | 'newerVersion'>) {
      state.status = action.payload;
    },
    writesFlushed(state, action: PayloadAction<SaveOutcome>) {
      state.hasSaveFailed = action.payload === 'failed';
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storageOpened, (state) => {
      state.status = 'open';
    });
  },
});

export const { storageOpenFailed, writesFlushed } = storageSlice.actions;
