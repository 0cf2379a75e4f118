import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SimulationDraft } from '../domain/simulator/simulationDraft';
import type { RootScreenProps } from './routes';

export type SimulatorParamList = {
  /** `draft` replaces the form's values. */
  SimulatorForm: { draft: SimulationDraft } | undefined;
  SimulationHistory: undefined;
  SimulationResult: { runId: string };
};

export type SimulatorScreenProps<Name extends keyof SimulatorParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<SimulatorParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
