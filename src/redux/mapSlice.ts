import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapHighlight } from '../drawing/highlight';
import type { MapSelection } from '../drawing/selection';
import type { MapView, SketchLineType, SketchPointKind } from '../survey/types';
import { surveyActivated, surveyChanged } from './actions';

export type SketchTool = SketchLineType | 'point' | 'select' | 'erase';

export interface MapState {
  view: MapView;
  highlight: MapHighlight | null;
  selection: MapSelection | null;
  /** True while a drag anywhere moves the whole selected line or point. */
  isMoveMode: boolean;
  isSketching: boolean;
  tool: SketchTool;
  pointKind: SketchPointKind;
  isPointPickerOpen: boolean;
}

const initialState: MapState = {
  view: 'plan',
  highlight: null,
  selection: null,
  isMoveMode: false,
  isSketching: false,
  tool: 'wall',
  pointKind: 'boulder',
  isPointPickerOpen: false,
};

function setSelection(state: MapState, selection: MapSelection | null): void {
  state.selection = selection;
  state.isMoveMode = false;
}

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapViewChanged(state, { payload: view }: PayloadAction<MapView>) {
      // A station is in both views; a line or a point is in one.
      if (view !== state.view && state.selection?.kind !== 'station') setSelection(state, null);
      state.view = view;
    },
    highlightChanged(state, { payload: highlight }: PayloadAction<MapHighlight | null>) {
      state.highlight = highlight;
      if (!highlight) return;
      state.isSketching = false;
      setSelection(state, null);
    },
    selectionChanged(state, action: PayloadAction<MapSelection | null>) {
      state.highlight = null;
      setSelection(state, action.payload);
    },
    moveModeToggled(state) {
      state.isMoveMode = !state.isMoveMode;
    },
    sketchModeChanged(state, action: PayloadAction<boolean>) {
      state.isSketching = action.payload;
      state.isPointPickerOpen = false;
      state.highlight = null;
      setSelection(state, null);
    },
    toolChanged(state, { payload: tool }: PayloadAction<SketchTool>) {
      if (tool !== state.tool) setSelection(state, null);
      state.tool = tool;
      state.isPointPickerOpen = tool === 'point' && !state.isPointPickerOpen;
    },
    pointKindChanged(state, action: PayloadAction<SketchPointKind>) {
      state.pointKind = action.payload;
      state.isPointPickerOpen = false;
    },
    pointPickerClosed(state) {
      state.isPointPickerOpen = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(surveyActivated, () => initialState)
      .addCase(surveyChanged, (state) => {
        state.isPointPickerOpen = false;
      });
  },
});

export const {
  mapViewChanged,
  highlightChanged,
  selectionChanged,
  moveModeToggled,
  sketchModeChanged,
  toolChanged,
  pointKindChanged,
  pointPickerClosed,
} = mapSlice.actions;
