import * as fc from 'fast-check';

import { addShot, commitChange, redo, undo } from '../../src/redux/editThunks';
import { mapViewChanged, selectionChanged } from '../../src/redux/mapSlice';
import type { AppThunk } from '../../src/redux/rootReducer';
import {
  addNode,
  deleteSelection,
  moveSelection,
  removeActiveNode,
  selectElementAt,
  selectSelectedElement,
} from '../../src/redux/selectionThunks';
import { selectNetwork, selectSurvey } from '../../src/redux/selectors';
import { addSketchPoint, drawStroke, eraseAlongPath } from '../../src/redux/sketchThunks';
import type { SurveyChange } from '../../src/survey/change';
import { planExtendLeg } from '../../src/survey/elevationEdits';
import { canKeepNumbers, planEditInfo } from '../../src/survey/infoEdits';
import { planDeleteShot, planEditShot } from '../../src/survey/shotEdits';
import {
  canToggleClosed,
  planToggleClosed,
  planToggleLineType,
} from '../../src/survey/sketchEdits';
import { planStationRename } from '../../src/survey/stationRename';
import type { Shot, Survey } from '../../src/survey/types';
import { buildCirclePath } from './sketchShapes';

/** One user action, which makes at most one undo step. */
export interface Edit {
  thunk: AppThunk;
  /** Describes the edit in a counterexample. */
  toString(): string;
}

/** Screen points per metre. */
const SCALE = 8;

const indices = fc.nat(1000);
const names = fc.constantFrom('A0', 'A1', 'A2', 'A3', 'A4', 'B1');
const points = fc.record({
  x: fc.integer({ min: -5, max: 25 }),
  y: fc.integer({ min: -8, max: 15 }),
});
const paths = fc.array(points, { minLength: 1, maxLength: 5 });
const shotValues = fc
  .record({
    fromName: names,
    toName: fc.option(names),
    length: fc.integer({ min: 1, max: 20 }),
    azimuth: fc.integer({ min: 0, max: 359 }),
    inclination: fc.integer({ min: -90, max: 90 }),
  })
  .filter(({ fromName, toName }) => fromName !== toName);

function defineEdit<Args extends unknown[]>(
  name: string,
  arbitraries: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> },
  createThunk: (...args: Args) => AppThunk,
): fc.Arbitrary<Edit> {
  return fc.tuple<Args>(...arbitraries).map((args) => ({
    toString: () => `${name} ${JSON.stringify(args)}`,
    thunk: createThunk(...args),
  }));
}

function getWrapped<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

function commitToShot(
  index: number,
  plan: (shot: Shot, survey: Survey) => SurveyChange | null,
): AppThunk {
  return (dispatch, getState) => {
    const survey = selectSurvey(getState());
    const shot = getWrapped(survey.shots, index);
    const change = shot && plan(shot, survey);
    if (change) dispatch(commitChange(change));
  };
}

/** Selects a line or a point in its own view, then runs `thunk` if the element is drawn. */
function applyToElement(index: number, thunk: AppThunk): AppThunk {
  return (dispatch, getState) => {
    const { sketchLines, sketchPoints } = selectSurvey(getState());
    const element = getWrapped([...sketchLines, ...sketchPoints], index);
    if (!element) return;
    const kind = 'points' in element ? 'line' : 'point';
    dispatch(mapViewChanged(element.view));
    dispatch(selectionChanged({ kind, id: element.id, nodeIndex: index % 4 }));
    if (selectSelectedElement(getState())) dispatch(thunk);
  };
}

function toggleLineProperty(property: 'type' | 'closed'): AppThunk {
  return (dispatch, getState) => {
    const line = selectSelectedElement(getState())!.element;
    if (!('points' in line)) return;
    if (property === 'type') dispatch(commitChange(planToggleLineType(line)));
    else if (canToggleClosed(line)) dispatch(commitChange(planToggleClosed(line)));
  };
}

const centerlineEdits = [
  defineEdit('add shot', [shotValues], addShot),
  defineEdit('edit shot', [indices, shotValues], (index, values) =>
    commitToShot(index, (shot) => planEditShot(shot, values)),
  ),
  defineEdit('delete shot', [indices], (index) => commitToShot(index, planDeleteShot)),
  defineEdit('rename', [indices, names], (index, after) =>
    commitToShot(index, (shot, survey) => {
      if (after === shot.fromName || after === shot.toName) return null;
      const plan = planStationRename(
        survey,
        shot,
        { ...shot, fromName: after },
        { before: shot.fromName, after },
      );
      return plan.outcome === 'refused' ? null : plan.change;
    }),
  ),
  defineEdit(
    'extend',
    [indices, fc.constantFrom('left', 'right', 'vertical')],
    (index, direction) => (dispatch, getState) => {
      const leg = getWrapped(selectNetwork(getState()).connectedStations, index)?.incomingLeg;
      if (leg) dispatch(commitChange(planExtendLeg(leg, direction)));
    },
  ),
  defineEdit(
    'edit info',
    [
      fc.record({
        lengthUnit: fc.constantFrom('m', 'ft'),
        angleUnit: fc.constantFrom('deg', 'grad'),
        declination: fc.constantFrom(0, 3.5, -90, 180),
      }),
      fc.boolean(),
    ],
    (fields, keepsNumbers) => (dispatch, getState) => {
      const survey = selectSurvey(getState());
      const mode = keepsNumbers && canKeepNumbers(survey, fields) ? 'keepNumbers' : 'convert';
      dispatch(commitChange(planEditInfo(survey, { ...survey.info, ...fields }, mode)));
    },
  ),
];

const sketchEdits = [
  defineEdit('switch view', [fc.constantFrom('plan', 'elevation')], (view) => (dispatch) => {
    dispatch(mapViewChanged(view));
  }),
  defineEdit('draw', [paths], (path) => drawStroke(path, SCALE, 'wall')),
  defineEdit('draw pillar', [points], (center) =>
    drawStroke(buildCirclePath(center, 4), SCALE, 'generic'),
  ),
  defineEdit('add point', [points], (point) => addSketchPoint(point, 'boulder')),
  defineEdit('erase', [paths], (path) => eraseAlongPath(path, SCALE)),
  defineEdit('tap', [points], (point) => selectElementAt(point, SCALE)),
  defineEdit('move', [indices, points], (index, offset) =>
    applyToElement(index, moveSelection(offset)),
  ),
  defineEdit('move node', [indices, points], (index, offset) =>
    applyToElement(index, moveSelection(offset, 0)),
  ),
  defineEdit('add node', [indices], (index) => applyToElement(index, addNode())),
  defineEdit('remove node', [indices], (index) => applyToElement(index, removeActiveNode())),
  defineEdit('delete element', [indices], (index) => applyToElement(index, deleteSelection())),
  defineEdit('toggle', [indices, fc.constantFrom('type', 'closed')], (index, property) =>
    applyToElement(index, toggleLineProperty(property)),
  ),
];

/** Any edit that the app's screens can make. */
export const edits = fc.oneof(
  ...centerlineEdits,
  ...sketchEdits,
  defineEdit('undo', [], undo),
  defineEdit('redo', [], redo),
);
