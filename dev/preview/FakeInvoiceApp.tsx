import type { FakeServices } from '../../test/fakes/createFakeServices';

export function FakeInvoiceApp(_props: { services: FakeServices }) {
  return null;
}
