import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SurveyListing } from '../db/repository';
import { storageOpened, surveyChanged, surveyDeleted, surveyStored } from './actions';

/** The rows of the survey list, by survey id. */
export type ListingsState = Record<string, SurveyListing>;

const initialState: ListingsState = {};

export const listingsSlice = createSlice({
  name: 'listings',
  initialState,
  reducers: {
    listingUpdated(
      state,
      action: PayloadAction<{ surveyId: string; fields: Partial<Omit<SurveyListing, 'info'>> }>,
    ) {
      const listing = state[action.payload.surveyId];
      if (listing) Object.assign(listing, action.payload.fields);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storageOpened, (_state, { payload }) =>
        Object.fromEntries(payload.listings.map((listing) => [listing.info.id, listing])),
      )
      .addCase(surveyStored, (state, { payload: { survey, summary, exportedVersion } }) => {
        Object.assign(state, { [survey.info.id]: { info: survey.info, summary, exportedVersion } });
      })
      .addCase(surveyChanged, (state, { payload: { survey, change } }) => {
        const listing = state[survey.info.id];
        Object.assign(listing, { info: survey.info });
        if (change.shots || change.info) listing.summary.isOutdated = true;
      })
      .addCase(surveyDeleted, (state, { payload: surveyId }) => {
        delete state[surveyId];
      });
  },
});

export const { listingUpdated } = listingsSlice.actions;
