import { createDraft, type ShotDraft } from '../../../src/survey/draft';
import { checkBacksight, checkConnection } from '../../../src/survey/draftChecks';
import { buildNetwork, buildShots, SQUARE_LOOP } from '../../support/builders';

const OPEN_SQUARE = SQUARE_LOOP.slice(0, 3);
const network = buildNetwork(OPEN_SQUARE);

function buildDraft(fields: Partial<ShotDraft>) {
  return { ...createDraft(buildShots(OPEN_SQUARE), network), ...fields };
}

function buildReadings(length: number, azimuth: number) {
  return { length: String(length), azimuth: String(azimuth), inclination: '0' };
}

describe('checkConnection', () => {
  test.each<[Partial<ShotDraft>, string, string]>([
    [{ toName: 'a0' }, 'info', 'Closes a loop at A0'],
    [{ toName: 'A0', ...buildReadings(9, 270) }, 'warning', 'Closes a loop: 39 m, 2.56%'],
    [{ toName: 'A0', ...buildReadings(10, 270) }, 'passed', 'Closes a loop: 40 m, 0.00%'],
    [{ toName: 'A2' }, 'info', 'Repeats A2–A3'],
    [{ toName: 'A2', ...buildReadings(10, 0) }, 'passed', 'Repeats A2–A3 and agrees'],
    [{ toName: 'A2', ...buildReadings(12, 0) }, 'warning', 'Repeats A2–A3 but ends 2.00 m away'],
    [{ fromName: 'C1' }, 'warning', 'C1 is not connected to the survey yet'],
    [
      { fromName: 'C1', toName: 'A0', isSplay: true },
      'warning',
      'C1 is not connected to the survey yet',
    ],
  ])('reports %j as %s: %s', (fields, level, message) => {
    expect(checkConnection(buildDraft(fields), network, 1)).toMatchObject({ level, message });
  });

  test.each<[string, Partial<ShotDraft>]>([
    ['a leg to a new station', {}],
    ['a leg read back from a new station', { fromName: 'A4', toName: 'A3', isSwapped: true }],
    ['a splay whose hidden To exists', { toName: 'A0', isSplay: true }],
  ])('reports nothing for %s', (_name, fields) => {
    expect(checkConnection(buildDraft(fields), network, 1)).toBeNull();
  });

  test('reports nothing for the first shot of a survey', () => {
    expect(checkConnection(buildDraft({}), buildNetwork([]), 1)).toBeNull();
  });
});

describe('checkBacksight', () => {
  const check = (fields: Partial<ShotDraft>) =>
    checkBacksight(buildDraft({ hasBacksight: true, ...fields }), network.options);

  test('warns as soon as one pair of readings disagrees', () => {
    expect(check({ azimuth: '45', backAzimuth: '230' })).toEqual({
      level: 'warning',
      message: 'Back azimuth is 5.0° off (limit 2°)',
      fields: ['backAzimuth'],
    });
  });

  test('gives the differences of readings that agree', () => {
    const readings = { azimuth: '45', inclination: '5', backAzimuth: '226', backInclination: '−5' };

    expect(check(readings)?.message).toBe('Backsight agrees: azimuth 1.0°, inclination 0.0° off');
  });

  test('does not compare a back reading with a blank', () => {
    expect(check({ backAzimuth: '230', backInclination: '9' })).toBeNull();
  });

  test('warns that hidden back readings are not saved', () => {
    expect(check({ hasBacksight: false, backAzimuth: '230' })?.message).toMatch(/not be saved/);
  });
});
