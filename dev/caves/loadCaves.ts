import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readTransferFile } from '../../src/formats/transferReader';
import type { Survey } from '../../src/survey/types';

/** What Survex computed, in metres. Positions and extents are given for loop-free caves only. */
export interface ExpectedValues {
  shotCount: number;
  splayCount: number;
  backsightWarningCount: number;
  totalLength: number;
  stationCount: number;
  loopCount: number;
  depthRange?: number;
  extentEastWest?: number;
  extentNorthSouth?: number;
  stations?: Record<string, [x: number, y: number, z: number]>;
  isolatedLoops: { stationNames: string[]; length: number; misTotal: number; errorPct: number }[];
}

export interface Cave {
  name: string;
  survey: Survey;
  expected: ExpectedValues;
}

const SURVEY_SUFFIX = '.survey.json';

export function loadCave(directory: string, name: string): Cave {
  const result = readTransferFile(readFileSync(path.join(directory, name + SURVEY_SUFFIX)));
  if (!result.isValid) throw new Error(`${name}: ${result.message}. ${result.cause}`);
  const expected = JSON.parse(readFileSync(path.join(directory, `${name}.expected.json`), 'utf8'));
  return { name, survey: result.survey, expected };
}

/** Loads each `NAME.survey.json` of `directory`, with its `NAME.expected.json`. */
export function loadCaves(directory: string): Cave[] {
  const names = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(SURVEY_SUFFIX))
    .map((fileName) => path.basename(fileName, SURVEY_SUFFIX));
  if (names.length === 0) throw new Error(`${directory} contains no *${SURVEY_SUFFIX} file`);
  return names.map((name) => loadCave(directory, name));
}
