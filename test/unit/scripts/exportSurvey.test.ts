import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeSurveyReport } from '../../../dev/scripts/surveyReport';
import { writeTransferFile } from '../../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { buildSurvey, SQUARE_LOOP } from '../../support/builders';

const transferText = writeTransferFile(buildSurvey(SQUARE_LOOP), DEFAULT_SETTINGS);
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'karstline-export-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Runs the script as npm does when it is called from `directory`. */
function runScript(...parameters: string[]) {
  return spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), 'dev/scripts/exportSurvey.ts', ...parameters],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    },
  );
}

test('creates the output directory and writes six files', () => {
  writeFileSync(path.join(directory, 'cave.json'), transferText);

  const { status } = runScript('cave.json', 'new/output');

  const outputDirectory = path.join(directory, 'new/output');
  expect(status).toBe(0);
  expect(readdirSync(outputDirectory).sort()).toEqual([
    'elevation.svg',
    'plan.svg',
    'report.json',
    'survey.csv',
    'survey.json',
    'survey.th',
  ]);
  expect(readFileSync(path.join(outputDirectory, 'survey.json'), 'utf8')).toBe(transferText);
});

test('refuses a text file, and writes nothing', () => {
  writeFileSync(path.join(directory, 'notes.txt'), 'Rope, 40 m');

  const { status, stderr } = runScript('notes.txt', 'output');

  expect(status).toBe(1);
  expect(stderr).toContain('Not a valid survey file\nThe file is not JSON');
  expect(existsSync(path.join(directory, 'output'))).toBe(false);
});

test('names a file that it cannot read', () => {
  const { status, stderr } = runScript('missing.json', 'output');

  expect(status).toBe(1);
  expect(stderr).toMatch(/Cannot read .*missing\.json/);
});

test('prints its usage when a parameter is missing', () => {
  const { status, stderr } = runScript('cave.json');

  expect(status).toBe(2);
  expect(stderr).toContain('Usage:');
});

test('reports totals, positions and loops in metres', () => {
  const report = JSON.parse(writeSurveyReport(buildSurvey(SQUARE_LOOP), DEFAULT_SETTINGS));

  expect(report).toMatchObject({
    totalLength: 39,
    stationCount: 4,
    stations: { A1: [0, 10, 0] },
    loops: [
      { length: 39, misTotal: expect.closeTo(1), suspectShotIds: expect.arrayContaining(['s3']) },
    ],
  });
});
