import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { surveyActivated, surveyChanged } from './actions';

/** A short-lived message, with an optional button that reverts what it reports. */
export interface Notice {
  message: string;
  action?: 'undo' | 'redo';
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_state, action: PayloadAction<Notice>) => action.payload,
    noticeDismissed: () => null,
  },
  extraReducers: (builder) => {
    // After another change, the notice's button would revert the wrong step.
    builder.addCase(surveyChanged, () => null).addCase(surveyActivated, () => null);
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
