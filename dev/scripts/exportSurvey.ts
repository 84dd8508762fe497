import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeCsv } from '../../src/formats/csvWriter';
import { writeSvg } from '../../src/formats/svgWriter';
import { writeTherion } from '../../src/formats/therion/therionWriter';
import {
  checkTransferFileSize,
  readTransferFile,
  refuseFile,
  type TransferResult,
} from '../../src/formats/transferReader';
import { writeTransferFile } from '../../src/formats/transferWriter';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { writeSurveyReport } from './surveyReport';

const USAGE = 'Usage: npm run -s export-survey -- FILE OUTPUT_DIRECTORY';

function exitWithError(message: string, exitCode = 1): never {
  console.error(message);
  process.exit(exitCode);
}

function readSurveyFile(filePath: string): TransferResult {
  let bytes: Uint8Array;
  try {
    const sizeRefusal = checkTransferFileSize(statSync(filePath).size);
    if (sizeRefusal) return sizeRefusal;
    bytes = readFileSync(filePath);
  } catch (error) {
    return refuseFile(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
  return readTransferFile(bytes);
}

const parameters = process.argv.slice(2);
if (parameters.length !== 2) exitWithError(USAGE, 2);
// npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
const [filePath, outputDirectory] = parameters.map((parameter) =>
  path.resolve(process.env.INIT_CWD ?? '', parameter),
);

const result = readSurveyFile(filePath);
if (!result.isValid) exitWithError(`${result.message}\n${result.cause}`);

const { survey } = result;
const files = {
  'survey.json': writeTransferFile(survey, DEFAULT_SETTINGS),
  'survey.csv': writeCsv(survey),
  'plan.svg': writeSvg(survey, DEFAULT_SETTINGS, 'plan'),
  'elevation.svg': writeSvg(survey, DEFAULT_SETTINGS, 'elevation'),
  'survey.th': writeTherion(survey, DEFAULT_SETTINGS),
  'report.json': writeSurveyReport(survey, DEFAULT_SETTINGS),
};
try {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, name), text);
  }
} catch (error) {
  exitWithError(`Cannot write to ${outputDirectory}: ${(error as Error).message}`);
}
