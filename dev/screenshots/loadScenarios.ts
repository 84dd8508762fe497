import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scenario } from './scenario';

/** Returns the `SCENARIOS` of every file in `scenarios/`. */
export function loadScenarios(): Scenario[] {
  const directory = path.join(__dirname, 'scenarios');
  const loadModule = createRequire(__filename);
  return readdirSync(directory).flatMap(
    (fileName) => loadModule(path.join(directory, fileName)).SCENARIOS,
  );
}
