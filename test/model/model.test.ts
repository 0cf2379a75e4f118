import fc from 'fast-check';
import { commandArbitrary } from './commands';
import { expectDeviceInSync, expectRecordsIntact } from './invariants';
import { ModelRun } from './ModelRun';

const sequenceCount = Number(process.env.SEQUENCE_COUNT ?? 40);
const seed = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 10_000;

test(
  'under random faults no acknowledged input is lost, no event is doubled, and the device catches up',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(commandArbitrary, { maxLength: 30, size: 'max' }),
        async (isPro, commands) => {
          const run = await ModelRun.start(isPro);
          for (const command of commands) {
            await command.execute(run);
            await run.runReconcilers();
            expectRecordsIntact(run);
          }

          await run.recoverServices();
          expectDeviceInSync(run);

          await run.restartApp();
          expectRecordsIntact(run);
          run.stop();
        },
      ),
      { seed, numRuns: sequenceCount },
    ),
  sequenceCount * TIMEOUT_PER_SEQUENCE_MS,
);
