import { checkBlunderRates } from './checkBlunderRates';
import { checkExpectedValues } from './checkExpectedValues';
import { checkWithTherion } from './checkWithTherion';
import { loadCaves } from './loadCaves';

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run test:caves -- DIRECTORY');
  process.exit(2);
}

const caves = loadCaves(directory);
const failuresByCheck = [checkExpectedValues, checkBlunderRates, checkWithTherion].map((check) =>
  check(caves),
);
for (const failure of failuresByCheck.flat()) console.error(failure);

const failedCount = failuresByCheck.filter((failures) => failures.length > 0).length;
console.log(`${failuresByCheck.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
