import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  startPreview,
  type PageOptions,
  type Preview,
  type PreviewPage,
} from './preview';

/** Starts one preview for the test file. Returns a `test` that also fails on any of the page's problems. */
export function setUpBrowserTests() {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());

  return function testPage(
    name: string,
    options: PageOptions,
    run: (previewPage: PreviewPage) => Promise<void>,
  ): void {
    test(name, async () => {
      const previewPage = await preview.openPage(options);
      try {
        await run(previewPage);
        assert.deepEqual(previewPage.problems, []);
      } finally {
        await previewPage.page.close();
      }
    });
  };
}
