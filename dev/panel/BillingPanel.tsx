import type { PanelProps } from './controls';

export function BillingPanel(_props: PanelProps) {
  return null;
}
