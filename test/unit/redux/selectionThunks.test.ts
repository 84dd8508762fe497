import { addSketch } from '../../../dev/samples/sketchBuilder';
import { undo } from '../../../src/redux/editThunks';
import { mapViewChanged } from '../../../src/redux/mapSlice';
import {
  addNode,
  moveSelection,
  removeActiveNode,
  selectElementAt,
  selectSelectedElement,
} from '../../../src/redux/selectionThunks';
import { selectCanUndo } from '../../../src/redux/selectors';
import type { AppStore } from '../../../src/redux/store';
import { buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';
import { openStore } from '../../support/openStore';

/** Screen points per metre. */
const SCALE = 10;
const SURVEY = addSketch(buildSurvey(STRAIGHT_PASSAGE), 'plan', [['generic', '0,3 10,3 20,3']]);

let store: AppStore;

const tap = (x: number, y: number) => store.dispatch(selectElementAt({ x, y }, SCALE));
const getSelected = () => selectSelectedElement(store.getState());
const getNodesX = () => getSelected()?.nodes.map(({ x }) => Math.round(x));

beforeEach(async () => {
  store = await openStore(SURVEY);
  tap(19, 3);
});

test('a tap selects a line and its nearest node, and is no undo step', () => {
  expect(getSelected()).toMatchObject({ element: { id: 'l0' }, nodeIndex: 2 });
  expect(selectCanUndo(store.getState())).toBe(false);
});

test('a tap on a handle activates its node', () => {
  tap(11, 4);

  expect(getSelected()?.nodeIndex).toBe(1);
});

test('a tap between handles adds a node on the line', () => {
  tap(4, 4);

  expect(getSelected()?.nodes[1]).toEqual({ x: expect.closeTo(4), y: expect.closeTo(3) });
});

test('a tap on empty map clears the selection', () => {
  tap(10, -20);

  expect(getSelected()).toBeNull();
});

test('a change of view clears the selection', () => {
  store.dispatch(mapViewChanged('elevation'));

  expect(getSelected()).toBeNull();
});

test('adds a node before the active one if that ends the line', () => {
  store.dispatch(addNode());

  expect(getNodesX()).toEqual([0, 10, 15, 20]);
});

test('removes the active node, but never the last two', () => {
  store.dispatch(removeActiveNode());
  store.dispatch(removeActiveNode());

  expect(getNodesX()).toEqual([0, 10]);
});

test('moves one node', () => {
  store.dispatch(moveSelection({ x: 3, y: 0 }, 1));

  expect(getNodesX()).toEqual([0, 13, 20]);
});

test('keeps an existing node active when an undo removes the active one', () => {
  store.dispatch(addNode());
  tap(20, 3);

  store.dispatch(undo());

  expect(getSelected()?.nodeIndex).toBe(2);
});
