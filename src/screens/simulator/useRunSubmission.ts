import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { SimulationRequest } from '../../domain/simulator/simulationDraft';
import { useSubmitAction } from '../../hooks/useRunAction';
import { runSimulation } from '../../store/actions/simulatorActions';
import { createId } from '../../store/createId';

/** Saves a run, then calls `onSaved`. Until the form regains focus, a repeated press submits the same run. */
export function useRunSubmission(onSaved: (runId: string) => void) {
  const { submitAction, isSubmitting } = useSubmitAction();
  const currentRunId = useRef<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      currentRunId.current = null;
    }, []),
  );

  function submitRun(request: SimulationRequest): Promise<void> {
    return submitAction(async store => {
      const runId = currentRunId.current ?? createId(store.services.clock);
      currentRunId.current = runId;
      await runSimulation(store, runId, request);
      onSaved(runId);
    });
  }

  return { submitRun, isSubmitting };
}
