import type { ShareResult } from '../../services/FileSharing';
import type { Services } from '../../services/Services';
import { withTimeout } from '../../services/withTimeout';

export const FILE_TIMEOUT_MS = 60_000;
const REMOVAL_TIMEOUT_MS = 5_000;

/** Never rejects: a file that stays is removed before the next share or at the next launch. */
export function removeTemporaryFiles({
  fileSharing,
  clock,
}: Services): Promise<void> {
  return withTimeout(
    fileSharing.removeTemporaryFiles(),
    REMOVAL_TIMEOUT_MS,
    clock,
  ).catch(() => {});
}

interface ShareRequest {
  mimeType: string;
  /** Resolves to the path of a new temporary file. */
  createFile: () => Promise<string>;
  /** If it aborts while the file is being created, the share sheet does not open. */
  signal?: AbortSignal;
}

/** Creates a file and offers it in the share sheet. Only the time that the user spends there has no timeout. */
export async function shareTemporaryFile(
  services: Services,
  { mimeType, createFile, signal }: ShareRequest,
): Promise<ShareResult> {
  const { fileSharing, clock, platform } = services;
  await removeTemporaryFiles(services);
  try {
    const path = await withTimeout(createFile(), FILE_TIMEOUT_MS, clock);
    return signal?.aborted
      ? 'cancelled'
      : await fileSharing.shareFile(path, mimeType);
  } finally {
    // On Android the receiving app may still be reading the file. After an abort, a later share
    // may be using the same directory.
    if (platform === 'ios' && !signal?.aborted) {
      await removeTemporaryFiles(services);
    }
  }
}
