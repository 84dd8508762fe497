import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { SurveyRepository } from '../db/repository';
import type { WriteQueue } from '../db/writeQueue';
import { listingsSlice } from './listingsSlice';
import { mapSlice } from './mapSlice';
import { noticeSlice } from './noticeSlice';
import { settingsSlice } from './settingsSlice';
import { storageSlice } from './storageSlice';
import { surveysSlice } from './surveysSlice';

export const rootReducer = combineSlices(
  listingsSlice,
  mapSlice,
  noticeSlice,
  settingsSlice,
  storageSlice,
  surveysSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export interface StoreServices {
  repository: SurveyRepository;
  /** Returns a new UUID. */
  createId(): string;
}

export interface ThunkServices extends StoreServices {
  writeQueue: WriteQueue;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
