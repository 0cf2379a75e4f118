import { FakeClock } from '../../test/fakes/FakeClock';
import {
  createHolidaySource,
  HOLIDAY_DOWNLOAD_TIMEOUT_MS,
  MAX_HOLIDAY_FILE_BYTES,
} from './createHolidaySource';
import { TimeoutError } from './withTimeout';

function startDownload(response: Response | Promise<Response>) {
  const clock = new FakeClock(new Date('2027-01-11T00:00:00Z'));
  const fetch = jest.fn(
    async (_url: string, _options: RequestInit) => response,
  );
  const source = createHolidaySource({ url: '/holidays.json', fetch, clock });
  const download = source.downloadHolidayFile();
  return { clock, download, options: fetch.mock.calls[0]?.[1] };
}

function createStalledResponse(headers?: HeadersInit): Response {
  return new Response(new ReadableStream(), { headers });
}

test('resolves to the body as text', async () => {
  const { download } = startDownload(new Response('{"name":"元日"}'));
  expect(await download).toBe('{"name":"元日"}');
});

test('sends no cookies', () => {
  expect(startDownload(new Response('')).options?.credentials).toBe('omit');
});

test('rejects an HTTP error', async () => {
  const { download } = startDownload(new Response('', { status: 404 }));
  await expect(download).rejects.toThrow('status=404');
});

test('accepts a body of exactly the limit', async () => {
  const body = 'a'.repeat(MAX_HOLIDAY_FILE_BYTES);
  expect(await startDownload(new Response(body)).download).toBe(body);
});

test('applies the limit to bytes, not characters', async () => {
  const body = '祝'.repeat(MAX_HOLIDAY_FILE_BYTES / 2);
  const { download } = startDownload(new Response(body));
  await expect(download).rejects.toThrow('sizeBytes=393216');
});

test('rejects an oversized Content-Length without waiting for the body', async () => {
  const { download } = startDownload(
    createStalledResponse({ 'Content-Length': '262145' }),
  );
  await expect(download).rejects.toThrow('sizeBytes=262145');
});

test.each([
  ['the response', () => new Promise<Response>(() => {})],
  ['the body', createStalledResponse],
])('aborts when %s exceeds the timeout', async (_stage, createResponse) => {
  const { clock, download, options } = startDownload(createResponse());
  clock.advanceBy(HOLIDAY_DOWNLOAD_TIMEOUT_MS);
  await expect(download).rejects.toThrow(TimeoutError);
  expect(options?.signal?.aborted).toBe(true);
});
