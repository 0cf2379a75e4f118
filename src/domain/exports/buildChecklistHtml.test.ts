import { buildChecklistHtml } from './buildChecklistHtml';

/** Builds a document in which every text is `text`. */
function buildHtml(text: string, memo = text): string {
  const item = {
    title: text,
    due: text,
    details: [text],
    status: text,
    state: 'open' as const,
    steps: [{ text, isCompleted: false }],
    memo,
  };
  return buildChecklistHtml({
    language: text,
    title: text,
    companyName: text,
    year: text,
    createdOn: text,
    progress: text,
    doneRatio: 0.25,
    months: [{ title: text, progress: text, items: [item] }],
    memoLabel: text,
    footer: text,
  });
}

test('no value can add markup', () => {
  expect(buildHtml('"\'></style><script>')).not.toContain('<script>');
});

test('a name keeps its characters', () => {
  expect(buildHtml('髙橋&𠮷田<b>合同会社')).toContain(
    '<h1>髙橋&amp;𠮷田&lt;b&gt;合同会社</h1>',
  );
});

test('a memo keeps its line breaks', () => {
  expect(buildHtml('text', 'one\r\ntwo')).toContain('one\ntwo');
});

test('a memo taller than a page has its lines joined', () => {
  expect(buildHtml('text', 'a\n'.repeat(250))).toContain(
    `${'a / '.repeat(249)}a</p>`,
  );
});

test('a blank memo draws no box', () => {
  expect(buildHtml('text', ' \n')).not.toContain('class="memo"');
});
