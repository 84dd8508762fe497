import {
  advanceDraft,
  createDraft,
  createDraftFromShot,
  parseDraft,
  type ShotDraft,
  swapDraftNames,
} from '../../../src/survey/draft';
import { buildNetwork, buildShots, type ShotRow, SQUARE_LOOP } from '../../support/builders';

const EMPTY_NETWORK = buildNetwork([]);
const FIRST_DRAFT = createDraft([], EMPTY_NETWORK);
const TYPED_DRAFT = { ...FIRST_DRAFT, length: '12,5', azimuth: '90', inclination: '−5' };

function parse(fields: Partial<ShotDraft>) {
  return parseDraft({ ...TYPED_DRAFT, ...fields }, EMPTY_NETWORK.options, EMPTY_NETWORK);
}

function advance(draft: ShotDraft, row: ShotRow) {
  return advanceDraft(draft, buildShots([row])[0], buildNetwork([row]));
}

test('offers A0 to A1 in a new survey', () => {
  expect(FIRST_DRAFT).toMatchObject({ fromName: 'A0', toName: 'A1' });
});

test('offers an unused name after a loop closes', () => {
  const draft = createDraft(buildShots(SQUARE_LOOP), buildNetwork(SQUARE_LOOP));

  expect(draft).toMatchObject({ fromName: 'A0', toName: 'A4' });
});

test('parses the typed readings', () => {
  expect(parse({})).toEqual({
    isValid: true,
    values: { fromName: 'A0', toName: 'A1', length: 12.5, azimuth: 90, inclination: -5 },
  });
});

test.each(['length', 'azimuth', 'inclination'])('never takes a blank %s for zero', (field) => {
  expect(parse({ [field]: '' })).toEqual({
    isValid: false,
    errors: { [field]: expect.stringContaining('is required') },
  });
});

test('names a reading that is not a number', () => {
  expect(parse({ length: '12.5.1' })).toMatchObject({
    errors: { length: 'Length is not a number' },
  });
});

test('stores the blank azimuth of a vertical shot as zero', () => {
  expect(parse({ azimuth: '', inclination: '-90' })).toMatchObject({ values: { azimuth: 0 } });
});

test('takes each back reading on its own', () => {
  const result = parse({ hasBacksight: true, backInclination: '5' });

  expect(result).toMatchObject({ values: { backInclination: 5 } });
  expect(result).not.toHaveProperty('values.backAzimuth');
});

test('gives a splay no To', () => {
  expect(parse({ isSplay: true })).toMatchObject({ values: { toName: null } });
});

test('clears the readings and moves to the next names after a leg', () => {
  expect(advance(TYPED_DRAFT, ['A0', 'A1', 1, 0, 0])).toEqual({
    ...FIRST_DRAFT,
    fromName: 'A1',
    toName: 'A2',
  });
});

test('keeps both names after a splay', () => {
  expect(advance(TYPED_DRAFT, ['A0', null, 1, 0, 0])).toEqual(FIRST_DRAFT);
});

test('continues from the new station after a swapped shot', () => {
  expect(advance(swapDraftNames(TYPED_DRAFT), ['A1', 'A0', 1, 0, 0])).toMatchObject({
    fromName: 'A1',
    toName: 'A2',
    isSwapped: false,
  });
});

test('turns a shot into a draft that parses to the same values', () => {
  const values = {
    fromName: 'B',
    toName: 'C',
    length: 3.25,
    azimuth: 0,
    inclination: -7.5,
    backAzimuth: 180,
  };

  expect(parse(createDraftFromShot(values))).toEqual({ isValid: true, values });
});

test('continues an imported survey from the new end of a last shot read in reverse', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 5, 0, 0],
    ['A2', 'A1', 5, 180, 0],
  ];

  expect(createDraft(buildShots(rows), buildNetwork(rows))).toMatchObject({ fromName: 'A2' });
});
