import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapHighlight } from '../drawing/highlight';
import type { MapView } from '../survey/types';
import { surveyActivated } from './actions';

export interface MapState {
  view: MapView;
  highlight: MapHighlight | null;
}

const initialState: MapState = { view: 'plan', highlight: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapViewChanged(state, action: PayloadAction<MapView>) {
      state.view = action.payload;
    },
    highlightChanged(state, action: PayloadAction<MapHighlight | null>) {
      state.highlight = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(surveyActivated, () => initialState);
  },
});

export const { mapViewChanged, highlightChanged } = mapSlice.actions;
