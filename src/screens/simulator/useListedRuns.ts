import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { useAppState } from '../../hooks/useAppStore';
import { findCompanyData } from '../../store/appData';
import { selectCompanyData } from '../../store/selectors';

/** The runs of the selected company and of deleted ones, newest first. */
export function useListedRuns(): SimulationRun[] {
  const data = useAppState(state => state.data);
  const selectedId = useAppState(selectCompanyData)?.company.id;
  return data.simulationRuns
    .filter(
      ({ companyId }) =>
        companyId === selectedId || !findCompanyData(data, companyId),
    )
    .reverse();
}
