import * as fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { bundleForNode } from '../../dev/scripts/bundleForNode';
import { seedRepository } from '../../dev/seedRepository';
import { openFileConnection } from '../../dev/standIns/fileConnection';
import { createSqliteRepository } from '../../src/db/sqliteRepository';
import { buildSurvey } from '../support/builders';
import { hashSurvey } from './support/hashSurvey';

const KILL_DELAYS_MS = fc.sample(fc.noBias(fc.nat(60)), { seed: 3, numRuns: 100 });

const directory = mkdtempSync(path.join(tmpdir(), 'karstline-'));
const databasePath = path.join(directory, 'trip.db');

afterAll(() => rmSync(directory, { recursive: true }));

async function openDatabase() {
  const connection = await openFileConnection(databasePath);
  const repository = createSqliteRepository(async () => connection);
  await repository.open();
  return { connection, repository };
}

/** Returns the lines that the trip printed, as pairs of status and hash. */
async function killTrip(scriptPath: string, delayMs: number) {
  const child = spawn(process.execPath, [scriptPath, databasePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');
  while (!output.includes('saved') && child.exitCode === null) await setTimeout(1);
  await setTimeout(delayMs);
  child.kill('SIGKILL');
  const [, signal] = await closed;
  expect(signal).toBe('SIGKILL');
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(' '));
}

test('a process killed 100 times keeps every completed save, and no part of another', async () => {
  const scriptPath = bundleForNode(path.join(__dirname, 'support/endlessTrip.ts'));
  const seeded = await openDatabase();
  await seedRepository(seeded.repository, [buildSurvey()]);
  await seeded.connection.closeAsync();
  let interruptedWriteCount = 0;

  for (const delayMs of KILL_DELAYS_MS) {
    const lines = await killTrip(scriptPath, delayMs);
    const [, lastSavedHash] = lines.findLast(([status]) => status === 'saved')!;
    const [lastStatus, lastHash] = lines.at(-1)!;
    if (lastStatus === 'pending') interruptedWriteCount++;

    const { connection, repository } = await openDatabase();
    const stored = await repository.loadSurvey('survey-1');
    expect(lines.map(([status]) => status)).not.toContain('failed');
    expect([lastSavedHash, lastHash]).toContain(hashSurvey(stored!));
    expect(await connection.getAllAsync('PRAGMA integrity_check', [])).toEqual([
      { integrity_check: 'ok' },
    ]);
    await connection.closeAsync();
  }

  expect(interruptedWriteCount).toBeGreaterThan(0);
}, 600_000);
