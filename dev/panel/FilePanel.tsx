import type { PanelProps } from './controls';

export function FilePanel(_props: PanelProps) {
  return null;
}
