import type { Clock } from './Clock';
import type { HolidaySource } from './HolidaySource';
import { withTimeout } from './withTimeout';

export const HOLIDAY_DOWNLOAD_TIMEOUT_MS = 10_000;
export const MAX_HOLIDAY_FILE_BYTES = 256 * 1024;

interface HolidaySourceOptions {
  url: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  clock: Clock;
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_HOLIDAY_FILE_BYTES) {
    throw new Error(
      `The holiday file has sizeBytes=${sizeBytes}; the limit is ${MAX_HOLIDAY_FILE_BYTES}`,
    );
  }
}

export function createHolidaySource({
  url,
  fetch,
  clock,
}: HolidaySourceOptions): HolidaySource {
  async function fetchText({ signal }: AbortController): Promise<string> {
    const response = await fetch(url, { signal, credentials: 'omit' });
    if (!response.ok) {
      throw new Error(`url=${url} responded with status=${response.status}`);
    }
    assertFileSize(Number(response.headers.get('Content-Length')));
    // The header is absent from a chunked response and understates a compressed one.
    assertFileSize((await response.clone().blob()).size);
    return response.text();
  }

  return {
    async downloadHolidayFile() {
      const controller = new AbortController();
      try {
        return await withTimeout(
          fetchText(controller),
          HOLIDAY_DOWNLOAD_TIMEOUT_MS,
          clock,
        );
      } catch (error) {
        controller.abort();
        throw error;
      }
    },
  };
}
