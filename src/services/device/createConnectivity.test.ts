import { createConnectivity } from './createConnectivity';

test('disables reachability polling before the first fetch', () => {
  const netInfo = { configure: jest.fn(), fetch: jest.fn() };
  createConnectivity(netInfo);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(netInfo.fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s maps to %s', async (isConnected, expected) => {
  const connectivity = createConnectivity({
    configure() {},
    fetch: async () => ({ isConnected }),
  });
  expect(await connectivity.isConnected()).toBe(expected);
});
