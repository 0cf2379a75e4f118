import fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import type { CompanyData } from '../../../src/domain/company/companyData';
import { applyCompanyEdit } from '../../../src/domain/company/companyEdit';
import { addDays } from '../../../src/domain/dates/isoDate';
import { getMonth, getMonthStart } from '../../../src/domain/dates/month';
import { REMINDER_OFFSETS } from '../../../src/domain/events/taxEvent';
import type { Procedure } from '../../../src/domain/procedures/procedure';
import {
  restoreBackup,
  shareBackup,
} from '../../../src/store/actions/backupActions';
import { EMPTY_DATA } from '../../../src/store/appData';
import { createAppStore } from '../../../src/store/appStore';
import {
  buildAppData,
  buildCompanyData,
  createContext,
  createInstant,
  TODAY,
} from '../../builders';
import { buildSimulationRun } from '../../buildSimulationRun';
import { createTestServices, readSavedData } from '../../renderApp';
import { getSharedContent } from '../exports/exportFlows';

const createTextArbitrary = (minLength: number, maxLength: number) =>
  fc.string({ unit: 'binary', minLength, maxLength, size: 'max' });

const createDateArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map(dayCount => addDays(TODAY, dayCount));

const offsetsArbitrary = fc.subarray([...REMINDER_OFFSETS]);

const profileArbitrary = fc.record({
  yearEndMonth: fc.integer({ min: 1, max: 12 }),
  consumptionStatus: fc.constantFrom('exempt', 'taxable'),
  consumptionInterims: fc.constantFrom(0, 1, 3, 11),
  withholdingSpecial: fc.boolean(),
  hasEmployees: fc.boolean(),
});

const userInputArbitrary = fc.record({
  doneAt: fc.option(
    createDateArbitrary(-30, 0).map(date => createInstant(date).toISOString()),
    { freq: 2 },
  ),
  memo: createTextArbitrary(0, 500),
  completedSteps: fc.shuffledSubarray([0, 1, 2]),
  reminderOffsets: fc.option(offsetsArbitrary),
});

const companySeedArbitrary = fc.record({
  name: createTextArbitrary(1, 40),
  setupDate: createDateArbitrary(-500, 0),
  profile: profileArbitrary,
  procedureDates: fc.array(createDateArbitrary(-1500, 1500), { maxLength: 3 }),
  personName: createTextArbitrary(0, 40),
  userInputs: fc.array(userInputArbitrary, { minLength: 1, maxLength: 4 }),
  profileChanges: profileArbitrary,
  changedOn: fc.option(createDateArbitrary(-400, 400)),
});

type CompanySeed =
  typeof companySeedArbitrary extends fc.Arbitrary<infer Seed> ? Seed : never;

/** Adds user input and then edits the profile, which yields a history and removed events. */
function buildEditedCompany(seed: CompanySeed, index: number): CompanyData {
  const { name, setupDate, personName, profileChanges, changedOn } = seed;
  const procedures = seed.procedureDates.map((date, dateIndex): Procedure => ({
    id: `leave-${index}-${dateIndex}`,
    type: 'childcare_leave',
    date,
    endDate: addDays(date, 200),
    personName,
    hasEmploymentInsurance: true,
  }));
  const data = buildCompanyData({
    ...seed.profile,
    id: `company-${index}`,
    name,
    setupDate,
    procedures,
  });
  const events = data.events.map((event, eventIndex) => {
    const input = seed.userInputs[eventIndex % 5];
    const status = input?.doneAt ? ('done' as const) : ('open' as const);
    return { ...event, ...input, status };
  });
  const effectiveFrom = changedOn && getMonthStart(getMonth(changedOn));
  return applyCompanyEdit(
    { ...data, events },
    { details: {}, profileChanges, effectiveFrom },
    createContext(),
  );
}

const appDataArbitrary = fc
  .record({
    companies: fc
      .array(companySeedArbitrary, { minLength: 1, maxLength: 5 })
      .map(seeds => seeds.map(buildEditedCompany)),
    settings: fc.record({
      reminderOffsets: offsetsArbitrary,
      notifyHour: fc.integer({ min: 0, max: 23 }),
      language: fc.constantFrom(null, 'ja', 'en'),
      passesCompanyToInvoiceApp: fc.boolean(),
    }),
    simulationRuns: fc
      .array(fc.integer({ min: 0, max: 1e12 }), { maxLength: 3 })
      .map(amounts =>
        amounts.map((taxableIncome, index) =>
          buildSimulationRun({ id: `run-${index}`, taxableIncome }),
        ),
      ),
    isPro: fc.boolean(),
  })
  .map(buildAppData);

test('a backup restored on a new phone gives back the same records', async () => {
  await fc.assert(
    fc.asyncProperty(appDataArbitrary, async data => {
      const oldPhone = await createTestServices();
      const newPhone = await createTestServices();
      await shareBackup(createAppStore(oldPhone, data));

      await restoreBackup(
        createAppStore(newPhone, null),
        parseBackup(getSharedContent(oldPhone)),
      );

      expect(await readSavedData(newPhone)).toEqual({
        ...data,
        device: EMPTY_DATA.device,
      });
    }),
    { seed: 20270111, numRuns: 30, endOnFailure: true },
  );
});
