export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects if no app accepts `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
