import { surveyDeleted } from '../../../src/redux/actions';
import { addShot, commitChange, editDraft, redo, undo } from '../../../src/redux/editThunks';
import {
  selectCanRedo,
  selectCanUndo,
  selectDraft,
  selectSurvey,
} from '../../../src/redux/selectors';
import { flushWrites } from '../../../src/redux/storageThunks';
import type { AppStore } from '../../../src/redux/store';
import { createSurvey, importSurvey, openSurvey } from '../../../src/redux/surveyThunks';
import { planDeleteShot, planEditShot } from '../../../src/survey/shotEdits';
import { buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';
import { openStore } from '../../support/openStore';

const SURVEY = buildSurvey(STRAIGHT_PASSAGE);
const [FIRST_SHOT, , LAST_SHOT] = SURVEY.shots;

let store: AppStore;

const getDraft = () => selectDraft(store.getState());
const getShots = () => selectSurvey(store.getState()).shots;

function enterShot() {
  store.dispatch(editDraft({ length: '5', azimuth: '10', inclination: '0' }));
  const { fromName, toName } = getDraft();
  store.dispatch(addShot({ fromName, toName, length: 5, azimuth: 10, inclination: 0 }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await openStore(SURVEY);
});

test('returns an undone shot to the draft', () => {
  enterShot();

  store.dispatch(undo());

  expect(getShots()).toEqual(SURVEY.shots);
  expect(getDraft()).toMatchObject({ fromName: 'A3', toName: 'A4', length: '5', azimuth: '10' });
});

test('says what it undid, and offers Redo', () => {
  enterShot();

  store.dispatch(undo());

  expect(store.getState().notice).toEqual({ message: 'Undid: add shot A3–A4', action: 'redo' });
});

test('brings back the half-typed shot that an undo displaced', () => {
  enterShot();
  store.dispatch(editDraft({ length: '7.2' }));
  store.dispatch(undo());

  store.dispatch(redo());

  expect(getDraft()).toMatchObject({ fromName: 'A4', toName: 'A5', length: '7.2' });
});

test('moves on after a redo, even if a reading of the undone shot was retyped', () => {
  enterShot();
  store.dispatch(undo());
  store.dispatch(editDraft({ length: '6' }));

  store.dispatch(redo());

  expect(getDraft()).toMatchObject({ fromName: 'A4', toName: 'A5', length: '' });
});

test('does not offer a redone station as a new name', () => {
  enterShot();
  store.dispatch(undo());
  store.dispatch(editDraft({ fromName: 'A1', length: '6' }));

  store.dispatch(redo());

  expect(getDraft()).toMatchObject({ fromName: 'A1', toName: 'A5', length: '6' });
});

test('returns to the start of a branch when its only shot is deleted', () => {
  store.dispatch(editDraft({ fromName: 'A1' }));
  enterShot();

  store.dispatch(commitChange(planDeleteShot(getShots()[3])));

  expect(getDraft()).toMatchObject({ fromName: 'A1', toName: 'A4' });
});

test('follows its station when an edit of an earlier shot names it differently', () => {
  store.dispatch(editDraft({ fromName: 'A0' }));

  store.dispatch(commitChange(planEditShot(FIRST_SHOT, { ...FIRST_SHOT, fromName: 'E0' })));

  expect(getDraft()).toMatchObject({ fromName: 'E0', toName: 'E1' });
});

test('leaves the draft alone through an edit and its undo', () => {
  store.dispatch(commitChange(planEditShot(FIRST_SHOT, { ...FIRST_SHOT, length: 3 })));
  store.dispatch(editDraft({ length: '7.2' }));
  const draft = getDraft();

  store.dispatch(undo());

  expect(getDraft()).toBe(draft);
});

test('moves the draft back, with its readings, when its station is deleted', () => {
  store.dispatch(editDraft({ length: '7.2' }));

  store.dispatch(commitChange(planDeleteShot(LAST_SHOT)));

  expect(getDraft()).toMatchObject({ fromName: 'A2', toName: 'A3', length: '7.2' });
});

test('moves the draft on again when that deletion is undone', () => {
  store.dispatch(commitChange(planDeleteShot(LAST_SHOT)));

  store.dispatch(undo());

  expect(getDraft()).toMatchObject({ fromName: 'A3', toName: 'A4' });
});

test('keeps the last 50 steps', () => {
  for (let count = 0; count < 55; count++) enterShot();

  for (let count = 0; count < 55; count++) store.dispatch(undo());

  expect(getShots()).toHaveLength(SURVEY.shots.length + 5);
});

test('drops the redo steps on a new change', () => {
  enterShot();
  store.dispatch(undo());

  enterShot();

  expect(selectCanRedo(store.getState())).toBe(false);
});

test('keeps the history while another survey is open', async () => {
  enterShot();
  store.dispatch(createSurvey(SURVEY.info));
  await store.dispatch(flushWrites());
  await store.dispatch(openSurvey(SURVEY.info.id));

  store.dispatch(undo());

  expect(getShots()).toEqual(SURVEY.shots);
});

test('clears the history and the draft on Replace', () => {
  enterShot();
  store.dispatch(editDraft({ length: '7.2' }));

  store.dispatch(importSurvey(SURVEY));

  expect(selectCanUndo(store.getState())).toBe(false);
  expect(getDraft()).toMatchObject({ fromName: 'A3', length: '' });
});

test('clears the history of a deleted survey', () => {
  enterShot();

  store.dispatch(surveyDeleted(SURVEY.info.id));

  expect(store.getState().surveys.histories).toEqual({});
});
