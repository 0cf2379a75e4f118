import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { PageOptions, PreviewPage } from '../../test/browser/preview';

/** One screen or state. The screenshot script and the accessibility test visit each. */
export interface Shot extends Pick<
  PageOptions,
  'scenario' | 'today' | 'platform'
> {
  name: string;
  /** Leads from the first screen to the state, in either language. */
  open?: (previewPage: PreviewPage) => Promise<unknown>;
}

const SHOTS_DIRECTORY = join(__dirname, 'shots');

/** Collects the `shots` export of every file in `shots/`. */
export function listShots(): Shot[] {
  return readdirSync(SHOTS_DIRECTORY).flatMap(
    fileName => require(join(SHOTS_DIRECTORY, fileName)).shots,
  );
}
