import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { z } from 'zod';
import { listScenarioDeadlines, scenarioSchema } from './scheduleScenario';

const HEADER = ['scenario', 'ruleKey', 'period', 'originalDue', 'due'];

function readRows(path: string): string[][] {
  // TextDecoder drops a byte order mark.
  const json = new TextDecoder().decode(readFileSync(path));
  const scenario = scenarioSchema.parse(JSON.parse(json));
  return listScenarioDeadlines(scenario).map(deadline => [
    basename(path, '.json'),
    deadline.ruleKey,
    deadline.period,
    deadline.originalDue,
    deadline.due,
  ]);
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  exitWithError('Usage: npm run -s schedule -- FILE...');
}
const rows = paths.flatMap(path => {
  try {
    return readRows(path);
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return exitWithError(`${path}: ${cause}`);
  }
});
console.log([HEADER, ...rows].map(row => row.join('\t')).join('\n'));
