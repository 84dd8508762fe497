import * as fc from 'fast-check';

import { buildScene, getContentBounds } from '../../../src/drawing/scene';
import { createUniformPadding, fitViewport } from '../../../src/drawing/viewport';
import {
  checkTransferFileSize,
  parseTransferText,
  readTransferFile,
  type TransferResult,
} from '../../../src/formats/transferReader';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { getStatistics } from '../../../src/survey/statistics';
import type { Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  SQUARE_LOOP,
} from '../../support/builders';

const SURVEY: Survey = {
  ...buildSurvey(
    [
      ...SQUARE_LOOP,
      ['A1', null, 2, 10, 5],
      ['A2', 'Żaba', 4, 45, 5, { backAzimuth: 230, backInclination: -5, extend: 'left' }],
    ],
    { name: 'Jaskinia Żabia 🦇', caveName: 'Alder Pot', team: ['Book'], notes: 'Two\nlines' },
  ),
  sketchLines: [buildSketchLine()],
  sketchPoints: [buildSketchPoint({ anchorStation: null })],
};
const TEXT = writeTransferFile(SURVEY, DEFAULT_SETTINGS);

const readText = (text: string) => readTransferFile(Buffer.from(text));

function readEdited(edit: (file: ReturnType<typeof JSON.parse>) => void) {
  const file = JSON.parse(TEXT);
  edit(file);
  return parseTransferText(JSON.stringify(file));
}

function reverseKeys(_key: string, value: unknown) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid file', () => {
  test.each([
    ['as written', TEXT],
    ['with a byte-order mark', `\ufeff${TEXT}`],
    ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['indented', JSON.stringify(JSON.parse(TEXT), null, '\t')],
    ['with its keys in another order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
    ['with escaped accents', TEXT.replaceAll('Ż', '\\u017b')],
    ['with unknown keys', TEXT.replaceAll('{"', '{"colour":"red","')],
  ])('reads %s', (_name, text) => {
    expect(readText(text)).toEqual({ isValid: true, survey: SURVEY });
  });

  test('reads null for an optional field as absent', () => {
    const result = readEdited((file) => {
      Object.assign(file.shots[0], { backAzimuth: null, extend: null, warning: null });
      file.survey.instruments = null;
    });

    expect(result).toStrictEqual({ isValid: true, survey: SURVEY });
  });

  test('puts shots in entry order', () => {
    expect(readEdited((file) => file.shots.reverse())).toEqual({ isValid: true, survey: SURVEY });
  });

  test('carries the status under the current tolerances', () => {
    const getStatus = (azTol: number) =>
      JSON.parse(writeTransferFile(SURVEY, { azTol, incTol: 2 })).shots[5].status;

    expect([getStatus(2), getStatus(5)]).toEqual(['warning', 'ok']);
  });
});

describe('a refused file', () => {
  const refusal = (cause: string) => ({
    isValid: false,
    message: 'Not a valid survey file',
    cause,
  });

  test.each([2, 0, '1', 1.5])('is from a newer version if formatVersion is %j', (version) => {
    expect(readEdited((file) => (file.formatVersion = version))).toMatchObject({
      message: 'File is from a newer version',
    });
  });

  test.each([
    ['', 'The file is empty'],
    ['Shopping list', 'The file is not JSON, or is incomplete'],
    [TEXT.slice(0, -40), 'The file is not JSON, or is incomplete'],
    ['null', 'The file has no formatVersion'],
    ['[1]', 'The file has no formatVersion'],
  ])('names the cause for text %#', (text, cause) => {
    expect(readText(text)).toEqual(refusal(cause));
  });

  test('names another encoding', () => {
    const bytes = Buffer.from(`\ufeff${TEXT}`, 'utf16le');

    expect(readTransferFile(bytes)).toEqual(refusal('The file is not UTF-8 text'));
  });

  test.each([
    ['shots', 1, { inclination: 95 }, 'Shot 2: inclination must be from −90 to 90'],
    ['shots', 1, { length: '10' }, 'Shot 2: length must be a number'],
    ['shots', 1, { toName: 'A1' }, 'Shot 2: To must differ from From'],
    ['shots', 1, { id: 's0' }, 'Shot 2: id is used twice'],
    ['shots', 1, { order: 0 }, 'Shot 2: order is used twice'],
    [
      'sketchLines',
      0,
      { anchorStation: 'Z9' },
      'Sketch line 1: anchor station Z9 is not in the survey',
    ],
    [
      'sketchLines',
      0,
      { points: [] },
      'Sketch line 1: points must be two or more offsets (dx, dy) within 1,000 km',
    ],
    [
      'sketchPoints',
      0,
      { dx: 1_000_001 },
      'Sketch point 1: dx must be a number of metres within 1,000 km',
    ],
  ])('names the record: %s[%d] with %j', (listName, index, fields, cause) => {
    expect(readEdited((file) => Object.assign(file[listName][index], fields))).toEqual(
      refusal(cause),
    );
  });

  test.each([
    [{ date: '2027-02-30' }, 'Survey: date must be a date such as 2027-01-09'],
    [{ name: ' ' }, 'Survey: name must not be empty'],
    [{ lengthUnit: 'yd' }, 'Survey: lengthUnit must be one of m, ft'],
    [{ id: 'constructor' }, 'Survey: id must be a UUID'],
  ])('names the survey field: %j', (fields, cause) => {
    expect(readEdited((file) => Object.assign(file.survey, fields))).toEqual(refusal(cause));
  });

  test('is known by its size alone above 50 MB', () => {
    expect(checkTransferFileSize(50_000_000)).toBeNull();
    expect(checkTransferFileSize(50_000_001)).toEqual(refusal('The file is larger than 50 MB'));
  });
});

describe('a damaged file is refused, or gives a survey that draws and exports', () => {
  function expectUsableOrRefused(result: TransferResult) {
    if (!result.isValid) {
      expect(result.message).toMatch(/^(Not a valid survey file|File is from a newer version)$/);
      return;
    }
    const { survey } = result;
    const network = getNetwork(survey, DEFAULT_SETTINGS);
    const content = { ...survey, network, view: 'plan' as const };
    const size = { width: 390, height: 440 };
    const frame = {
      ...fitViewport(getContentBounds(content), size, createUniformPadding(20)),
      ...size,
    };

    expect(Object.values(getStatistics(network))).not.toContain(NaN);
    expect(Object.values(buildScene(content, frame, '').paths).join()).not.toMatch(/NaN|Infinity/);
    expect(readText(writeTransferFile(survey, DEFAULT_SETTINGS)).isValid).toBe(true);
  }

  test('when bytes are overwritten', () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-.e')));
    const edits = fc.array(fc.tuple(fc.nat(TEXT.length - 1), byte), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(edits, (byteEdits) => {
        const bytes = Buffer.from(TEXT);
        for (const [index, value] of byteEdits) bytes[index] = value;
        expectUsableOrRefused(readTransferFile(bytes));
      }),
      { seed: 2, numRuns: 2000 },
    );
  });

  test('when any one value is replaced', () => {
    const replacements = [undefined, null, '', 'A0', -1, 0, 5e-324, 1e308, true, [], [null], {}];
    let valueCount = 0;
    JSON.stringify(JSON.parse(TEXT), (_key, value) => (valueCount++, value));

    for (let target = 1; target < valueCount; target++) {
      for (const replacement of replacements) {
        let index = 0;
        const text = JSON.stringify(JSON.parse(TEXT), (_key, value) =>
          index++ === target ? replacement : value,
        );
        expectUsableOrRefused(parseTransferText(text));
      }
    }
  });

  test('when it is nested very deeply', () => {
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);

    expectUsableOrRefused(parseTransferText(TEXT.replace('["Book"]', nested)));
  });
});
