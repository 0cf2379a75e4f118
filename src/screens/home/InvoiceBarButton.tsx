import type { Company } from '../../domain/company/company';

export function InvoiceBarButton(_props: { company: Company }) {
  return null;
}
