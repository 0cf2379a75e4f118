import { useShallow } from 'zustand/react/shallow';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { useAppState } from '../../hooks/useAppStore';
import { findCompanyData } from '../../store/appData';
import { selectCompanyData } from '../../store/selectors';

/** The runs of the selected company and of deleted ones, newest first. */
export function useListedRuns(): SimulationRun[] {
  return useAppState(
    useShallow(state => {
      const selectedId = selectCompanyData(state)?.company.id;
      return state.data.simulationRuns
        .filter(
          ({ companyId }) =>
            companyId === selectedId || !findCompanyData(state.data, companyId),
        )
        .reverse();
    }),
  );
}
