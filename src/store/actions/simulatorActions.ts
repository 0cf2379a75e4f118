import { getYear, type IsoDate } from '../../domain/dates/isoDate';
import { getJapanDate } from '../../domain/dates/japanTime';
import { estimateTaxes } from '../../domain/simulator/estimateTaxes';
import type { SimulationRequest } from '../../domain/simulator/simulationDraft';
import {
  MAX_RUN_COUNT,
  type SimulationRun,
} from '../../domain/simulator/simulationRun';
import { assertPro } from '../access';
import type { AppData } from '../appData';
import type { AppStore } from '../appStore';
import { assignDeviceData } from './settingsActions';

/** The day of a run in the calendar year of `today`. A restored backup brings runs but no `lastSimulationOn`. */
function findRunDateThisYear(
  data: AppData,
  today: IsoDate,
): IsoDate | undefined {
  return [
    data.device.lastSimulationOn,
    ...data.simulationRuns.map(run => getJapanDate(run.runAt)),
  ].find(
    (date): date is IsoDate =>
      date !== null && getYear(date) === getYear(today),
  );
}

/** The free plan has one run for each calendar year in Japan. */
export function isFreeRunUsed(data: AppData, today: IsoDate): boolean {
  return findRunDateThisYear(data, today) !== undefined;
}

/** The form creates `runId` before it submits, so a repeated submit adds nothing. */
export function runSimulation(
  store: AppStore,
  runId: string,
  request: SimulationRequest,
): Promise<void> {
  return store.commit((data, { now }) => {
    if (data.simulationRuns.some(({ id }) => id === runId)) {
      return data;
    }
    const today = getJapanDate(now);
    if (isFreeRunUsed(data, today)) {
      assertPro(data, 'simulator');
    }
    const run: SimulationRun = {
      ...request,
      id: runId,
      runAt: now.toISOString(),
      results: estimateTaxes(request),
    };
    const simulationRuns = [...data.simulationRuns, run].slice(-MAX_RUN_COUNT);
    return assignDeviceData(
      { ...data, simulationRuns },
      { lastSimulationOn: today },
    );
  });
}

/** Deleting a run does not return the free allowance. */
export function deleteSimulationRun(
  store: AppStore,
  runId: string,
): Promise<void> {
  return store.commit((data, { now }) => {
    const simulationRuns = data.simulationRuns.filter(({ id }) => id !== runId);
    const lastSimulationOn =
      findRunDateThisYear(data, getJapanDate(now)) ??
      data.device.lastSimulationOn;
    return assignDeviceData({ ...data, simulationRuns }, { lastSimulationOn });
  });
}
