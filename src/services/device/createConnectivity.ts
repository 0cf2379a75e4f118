import type { Connectivity } from '../Connectivity';

interface NetInfoLibrary {
  configure(configuration: { reachabilityShouldRun: () => boolean }): void;
  fetch(): Promise<{ isConnected: boolean | null }>;
}

export function createConnectivity(netInfo: NetInfoLibrary): Connectivity {
  // By default NetInfo polls a Google host on iOS, starting with the first fetch.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // null means that the state is unknown, which must not be reported to the user as offline.
    isConnected: async () => (await netInfo.fetch()).isConnected !== false,
  };
}
