import type { PanelProps } from './controls';

export function ReminderPanel(_props: PanelProps) {
  return null;
}
