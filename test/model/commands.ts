import fc from 'fast-check';
import { serializeBackup } from '../../src/domain/backup/backup';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { addDays } from '../../src/domain/dates/isoDate';
import { REMINDER_OFFSETS } from '../../src/domain/events/taxEvent';
import type { Procedure } from '../../src/domain/procedures/procedure';
import { planDeletion } from '../../src/domain/procedures/procedurePlan';
import { restoreBackup } from '../../src/store/actions/backupActions';
import { purchasePro } from '../../src/store/actions/billingActions';
import {
  disableCalendarSync,
  enableCalendarSync,
} from '../../src/store/actions/calendarActions';
import {
  addCompany,
  deleteCompany,
  editCompany,
} from '../../src/store/actions/companyActions';
import {
  markEventDone,
  reopenEvent,
  saveMemo,
} from '../../src/store/actions/eventActions';
import {
  deleteProcedure,
  saveProcedure,
} from '../../src/store/actions/procedureActions';
import { setEventReminder } from '../../src/store/actions/reminderActions';
import { profileArbitrary, profileChangesArbitrary } from '../arbitraries';
import {
  defineCommand,
  defineCompanyCommand,
  defineEventCommand,
  noParameters,
  pickItem,
  type Command,
} from './defineCommand';
import {
  advanceClock,
  completeHungCalls,
  denyPermission,
  expireSubscription,
  recoverServices,
  restartApp,
  setFault,
  setWriteFault,
} from './deviceCommands';
import { PRIVATE_TEXT } from './invariants';
import type { ModelRun } from './ModelRun';
import { assignInput, removeInputsOf } from './userInputs';

function getDateIn(run: ModelRun, dayCount: number) {
  return addDays(run.store.state.getState().today, dayCount);
}

const toggleEvent = defineEventCommand(
  'toggleEvent',
  noParameters,
  (run, event) => {
    const isOpen = event.status === 'open';
    return run.saveChange(
      (isOpen ? markEventDone : reopenEvent)(run.store, event),
      assignInput(run.acknowledgedInputs, event.id, {
        status: isOpen ? 'done' : 'open',
      }),
    );
  },
);

const writeMemo = defineEventCommand(
  'writeMemo',
  fc.nat(9),
  (run, event, number) => {
    const memo = number === 0 ? '' : `${PRIVATE_TEXT} ${number}`;
    return run.saveChange(
      saveMemo(run.store, event, memo),
      assignInput(run.acknowledgedInputs, event.id, { memo }),
    );
  },
);

const editProfile = defineCompanyCommand(
  'editProfile',
  fc.record({
    profileChanges: profileChangesArbitrary,
    offsetDays: fc.option(fc.integer({ min: -400, max: 400 })),
  }),
  (run, { company }, { profileChanges, offsetDays }) => {
    const effectiveFrom =
      offsetDays === null ? null : getDateIn(run, offsetDays);
    return run.saveChange(
      editCompany(run.store, company.id, {
        details: { name: run.createId('Company ') },
        profileChanges,
        effectiveFrom,
      }),
    );
  },
);

// One of three ids, so that a save is often an edit.
const recordProcedure = defineCompanyCommand(
  'recordProcedure',
  fc.record({
    slot: fc.nat(2),
    offsetDays: fc.integer({ min: -20, max: 20 }),
    isInsured: fc.boolean(),
    changesPayroll: fc.boolean(),
  }),
  (run, { company }, { slot, offsetDays, isInsured, changesPayroll }) => {
    const fields = {
      id: `${company.id}_procedure-${slot}`,
      date: getDateIn(run, offsetDays),
      personName: PRIVATE_TEXT,
      hasSocialInsurance: isInsured,
      hasEmploymentInsurance: true,
    };
    const procedure: Procedure =
      slot === 0
        ? {
            ...fields,
            type: 'separation',
            hasResidentTax: true,
            isLastEmployee: changesPayroll,
          }
        : {
            ...fields,
            type: 'hire',
            hasDependants: false,
            isFirstEmployee: changesPayroll,
          };
    return run.saveChange(
      saveProcedure(run.store, company.id, procedure, { updatesProfile: true }),
    );
  },
);

const removeProcedure = defineCompanyCommand(
  'removeProcedure',
  fc.nat(2),
  (run, companyData, index) => {
    const procedure = pickItem(companyData.procedures, index);
    if (!procedure) {
      return;
    }
    // The confirmation lists these: the procedure, and the start of pay that was recorded with it.
    const deletedIds = planDeletion(companyData, procedure.id).removed.map(
      ({ id }) => id,
    );
    return run.saveChange(
      deleteProcedure(run.store, companyData.company.id, procedure.id, {
        updatesProfile: true,
      }),
      deletedIds.reduce(removeInputsOf, run.acknowledgedInputs),
    );
  },
);

const createCompany = defineCommand(
  'createCompany',
  profileArbitrary,
  (run, profile) =>
    run.saveChange(
      addCompany(run.store, run.createId('added-'), {
        ...profile,
        name: 'Added KK',
        incorporatedOn: null,
        invoiceRegistrationNumber: null,
      }),
    ),
);

const removeCompany = defineCompanyCommand(
  'removeCompany',
  noParameters,
  (run, { company }) =>
    run.saveChange(
      deleteCompany(run.store, company.id),
      removeInputsOf(run.acknowledgedInputs, company.id),
    ),
);

const saveBackup = defineCompanyCommand('saveBackup', noParameters, run => {
  run.backup = {
    json: serializeBackup(run.data, run.services.clock.getNow()),
    inputs: run.acknowledgedInputs,
  };
});

const restoreSavedBackup = defineCommand(
  'restoreBackup',
  noParameters,
  run =>
    run.backup &&
    run.saveChange(
      restoreBackup(run.store, parseBackup(run.backup.json)),
      run.backup.inputs,
    ),
);

const toggleReminder = defineEventCommand(
  'toggleReminder',
  fc.tuple(fc.constantFrom(...REMINDER_OFFSETS), fc.boolean()),
  (run, event, [offsetDays, isOn]) =>
    run.settleAction(setEventReminder(run.store, event, offsetDays, isOn)),
);

const toggleCalendarSync = defineCommand(
  'toggleCalendarSync',
  noParameters,
  run =>
    run.settleAction(
      (run.data.settings.calendarSync
        ? disableCalendarSync
        : enableCalendarSync)(run.store),
    ),
);

const buyPro = defineCommand('buyPro', noParameters, run =>
  run.settleAction(purchasePro(run.store)),
);

function assignWeight(weight: number, ...commands: fc.Arbitrary<Command>[]) {
  return commands.map(arbitrary => ({ weight, arbitrary }));
}

export const commandArbitrary = fc.oneof(
  ...assignWeight(5, toggleEvent, writeMemo, setFault),
  ...assignWeight(
    2,
    editProfile,
    recordProcedure,
    restartApp,
    saveBackup,
    restoreSavedBackup,
    advanceClock,
  ),
  ...assignWeight(
    1,
    removeProcedure,
    createCompany,
    removeCompany,
    toggleReminder,
    toggleCalendarSync,
    buyPro,
    expireSubscription,
    setWriteFault,
    completeHungCalls,
    denyPermission,
    recoverServices,
  ),
);
