import type { FakeServices } from '../../test/fakes/createFakeServices';

export function connectFileServices(_services: FakeServices): void {}
