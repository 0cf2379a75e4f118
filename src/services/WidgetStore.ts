export interface WidgetStore {
  /** Replaces the JSON document that the widgets read, then reloads them. */
  writeWidgetData(json: string): Promise<void>;
}
