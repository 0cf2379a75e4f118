export interface Connectivity {
  /** Reads the system's connection state without making a request. */
  isConnected(): Promise<boolean>;
}
