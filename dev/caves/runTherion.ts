import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Point, Vector } from '../../src/survey/types';

export interface TherionResult {
  /** Each error and warning. The other fields are empty after an error. */
  problems: string[];
  /** Metres, without splays. */
  totalLength: number;
  /** By Therion's station name, in metres. */
  positions: Map<string, Vector>;
  /** In the extended elevation, in metres from an arbitrary origin. */
  extendedPositions: Map<string, Point>;
}

const TIMEOUT_MS = 300_000;
/** An XVI file at 1:100 has 100 pixels an inch. */
const XVI_PIXELS_PER_METRE = 1 / 0.0254;
const DATA_EXPORTS = [
  'export database -format sql -output stations.sql',
  'export map -projection extended -format xvi -layout-scale 1 100 -output extended.xvi',
];

function parsePositions(sql: string): Map<string, Vector> {
  const rows = sql.matchAll(/into STATION values \(\d+, '(.*)', \d+, (\S+), (\S+), (\S+)\);/g);
  return new Map(
    Array.from(rows, ([, name, x, y, z]) => [
      name.replace(/''/g, "'"),
      { x: Number(x), y: Number(y), z: Number(z) },
    ]),
  );
}

function parseExtendedPositions(xvi: string): Map<string, Point> {
  const stationList = xvi.slice(xvi.indexOf('set XVIstations'), xvi.indexOf('set XVIshots'));
  const rows = Array.from(stationList.matchAll(/\{ *(-?[\d.]+) +(-?[\d.]+) (\S+)\}/g));
  // A station has a row for each of its shots. The first counts: a hidden splay's row is arbitrary.
  return new Map(
    rows
      .reverse()
      .map(([, x, y, name]) => [
        name,
        { x: Number(x) / XVI_PIXELS_PER_METRE, y: Number(y) / XVI_PIXELS_PER_METRE },
      ]),
  );
}

function writePdfExports(layout: string): string[] {
  return [
    `layout check\n${layout}\nendlayout`,
    'export map -projection plan -layout check -output plan.pdf',
    'export map -projection extended -layout check -output extended.pdf',
  ];
}

/** Compiles `source` with the `therion` on `PATH`, also to PDF if given the body of a layout. */
export function runTherion(source: string, pdfLayout?: string): TherionResult {
  const directory = mkdtempSync(path.join(tmpdir(), 'karstline-therion-'));
  const readOutput = (name: string): string => readFileSync(path.join(directory, name), 'utf8');
  const pdfExports = pdfLayout ? writePdfExports(pdfLayout) : [];
  try {
    writeFileSync(path.join(directory, 'survey.th'), source);
    writeFileSync(
      path.join(directory, 'thconfig'),
      ['source survey.th', ...DATA_EXPORTS, ...pdfExports, ''].join('\n'),
    );
    const { error, status } = spawnSync('therion', {
      cwd: directory,
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    if (error) throw error;

    const log = readOutput('therion.log');
    // A loop report such as "error: 2.56%" is not a problem.
    const problems = log.split('\n').filter((line) => /(error|warning) --|: warning: /.test(line));
    if (status !== 0) {
      problems.push(`therion exited with status ${status}`);
      return { problems, totalLength: NaN, positions: new Map(), extendedPositions: new Map() };
    }
    return {
      problems,
      totalLength: Number(/Total length of survey legs = *([\d.]+)m/.exec(log)?.[1] ?? 0),
      positions: parsePositions(readOutput('stations.sql')),
      extendedPositions: parseExtendedPositions(readOutput('extended.xvi')),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
