import type { FakeServices } from '../../test/fakes/createFakeServices';

export function connectHolidaySource(_services: FakeServices): void {}
