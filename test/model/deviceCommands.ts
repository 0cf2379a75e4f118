import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { defineCommand, noParameters } from './defineCommand';
import { expectDeviceInSync } from './invariants';
import { FAULTY_SERVICES } from './ModelRun';

export const expireSubscription = defineCommand(
  'expireSubscription',
  noParameters,
  ({ services }) => {
    services.billing.isSubscribed = false;
    services.lifecycle.enterForeground();
  },
);

export const restartApp = defineCommand('restartApp', noParameters, run =>
  run.restartApp(),
);

export const advanceClock = defineCommand(
  'advanceClock',
  fc.constantFrom(1, 1, 10, 90, 430),
  ({ services }, dayCount) => {
    const { clock, lifecycle } = services;
    lifecycle.enterBackground();
    clock.setNow(
      new Date(clock.getNow().getTime() + dayCount * millisecondsInDay),
    );
    lifecycle.enterForeground();
  },
);

export const setFault = defineCommand(
  'setFault',
  fc.tuple(
    fc.constantFrom(...FAULTY_SERVICES),
    fc.constantFrom('fail', 'hang', 'succeed'),
  ),
  ({ services }, [name, mode]) => services[name].faults.setMode(mode),
);

// Reads succeed, so that a run stops halfway through its writes.
export const setWriteFault = defineCommand(
  'setWriteFault',
  fc.constantFrom('fail', 'hang'),
  ({ services }, mode) => {
    services.reminders.faults.setMode(mode, 'scheduleReminder');
    services.calendar.faults.setMode(mode, 'upsertEvent');
  },
);

export const completeHungCalls = defineCommand(
  'completeHungCalls',
  fc.constantFrom(...FAULTY_SERVICES),
  ({ services }, name) => services[name].faults.completeHungCalls(),
);

export const denyPermission = defineCommand(
  'denyPermission',
  fc.constantFrom('reminders', 'calendar'),
  ({ services }, name) => {
    services[name].permissionState = 'denied';
  },
);

export const recoverServices = defineCommand(
  'recoverServices',
  noParameters,
  async run => {
    await run.recoverServices();
    expectDeviceInSync(run);
  },
);
