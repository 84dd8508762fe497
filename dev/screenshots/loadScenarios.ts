import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Scenario } from './scenario';

/** Returns the `SCENARIOS` of every file in `scenarios/`. */
export async function loadScenarios(): Promise<Scenario[]> {
  const directory = path.join(__dirname, 'scenarios');
  const modules = await Promise.all(
    readdirSync(directory).map((fileName) => import(path.join(directory, fileName))),
  );
  return modules.flatMap((module) => module.SCENARIOS);
}
