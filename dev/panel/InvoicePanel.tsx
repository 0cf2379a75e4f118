import type { PanelProps } from './controls';

export function InvoicePanel(_props: PanelProps) {
  return null;
}
