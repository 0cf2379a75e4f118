import { z } from 'zod';
import { isoDateSchema } from '../../src/domain/dates/isoDate';
import { LANGUAGES } from '../../src/domain/language';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

const previewOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).default('fresh'),
  /** Without it, the preview follows the real clock. */
  today: isoDateSchema.optional(),
  /** The device language. Without it, the preview follows the browser. */
  language: z.enum(LANGUAGES).optional(),
  platform: z.enum(['ios', 'android']).default('ios'),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;

/** Throws an error that names the parameter if the URL has an invalid value. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = [...new URLSearchParams(location.search)].filter(
    ([, value]) => value !== '',
  );
  const result = previewOptionsSchema.safeParse(Object.fromEntries(parameters));
  if (!result.success) {
    throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function createPreviewUrl(
  name: keyof PreviewOptions,
  value: string,
): URL {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  return url;
}
