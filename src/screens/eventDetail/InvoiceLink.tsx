import type { Company } from '../../domain/company/company';

export function InvoiceLink(_props: { company: Company }) {
  return null;
}
