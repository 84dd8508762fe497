import * as fc from 'fast-check';

import {
  checkEditedLeg,
  createEditorDraft,
  parseEditorDraft,
} from '../../../src/survey/editorDraft';
import { getLoops } from '../../../src/survey/loops';
import { formatPercent } from '../../../src/survey/numberText';
import { buildNetwork, buildShots, type ShotRow, SQUARE_LOOP } from '../../support/builders';

function parseEdit(row: ShotRow, fields = {}) {
  const [shot] = buildShots([row]);
  const draft = { ...createEditorDraft(shot, 'deg'), ...fields };
  return parseEditorDraft(draft, shot, buildNetwork([row]));
}

test('an untouched reading keeps its exact value', () => {
  const azimuths = fc.double({ min: 1e-9, max: 360, maxExcluded: true, noNaN: true });

  fc.assert(
    fc.property(azimuths, (azimuth) => {
      expect(parseEdit(['A0', 'A1', 10, azimuth, 0], { length: '7' })).toMatchObject({
        values: { length: 7, azimuth },
      });
    }),
    { seed: 1 },
  );
});

test('an untouched azimuth that rounds to 360 is valid', () => {
  expect(parseEdit(['A0', 'A1', 10, 359.99999, 0]).isValid).toBe(true);
});

test('a vertical shot needs no azimuth while it stays vertical', () => {
  expect(parseEdit(['A0', 'A1', 10, 0, -90], { length: '12' }).isValid).toBe(true);
});

test('a vertical shot made non-vertical asks for its azimuth', () => {
  expect(parseEdit(['A0', 'A1', 10, 0, -90], { inclination: '-80' })).toEqual({
    isValid: false,
    errors: { azimuth: 'Azimuth is required' },
  });
});

describe('checkEditedLeg', () => {
  test.each([0, 1, 2, 3])('predicts the closure that saving shot %i gives', (index) => {
    const shot = buildShots(SQUARE_LOOP)[index];
    const values = { ...shot, length: 12, azimuth: shot.azimuth + 20 };
    const editedRows = SQUARE_LOOP.slice();
    editedRows[index] = [shot.fromName, shot.toName, values.length, values.azimuth, 0];
    const expectedPct = formatPercent(getLoops(buildNetwork(editedRows))[0].errorPct);

    expect(checkEditedLeg(shot, values, buildNetwork(SQUARE_LOOP), 1)).toEqual([
      { level: 'warning', message: `Loop would close to ${expectedPct} (now 2.56%)` },
    ]);
  });

  test('compares a shot with its repeats and not with itself', () => {
    const rows: ShotRow[] = [
      ['A0', 'A1', 10, 0, 0],
      ['A0', 'A1', 15, 0, 0],
    ];
    const shot = buildShots(rows)[1];

    expect(checkEditedLeg(shot, { ...shot, length: 10 }, buildNetwork(rows), 1)).toEqual([
      { level: 'passed', message: 'Repeats A0–A1 and agrees' },
    ]);
  });

  test('reports nothing once the shot joins other stations', () => {
    const [shot] = buildShots(SQUARE_LOOP);

    expect(checkEditedLeg(shot, { ...shot, toName: 'B' }, buildNetwork(SQUARE_LOOP), 1)).toEqual(
      [],
    );
  });
});
