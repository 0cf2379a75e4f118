import type { Company } from '../../domain/company/company';

export function InvoiceAppRow(_props: { company: Company }) {
  return null;
}
