import Papa from 'papaparse';
import { en } from '../../i18n/en';
import { buildChecklistCsv } from './buildChecklistCsv';
import type { ChecklistRow } from './checklist';

const HEADER = en.exports.columns;

const ROW: ChecklistRow = {
  title: '法人税の確定申告',
  due: '2026-06-01',
  status: '未完了',
  memo: '',
  period: '2026年3月期',
  category: '法人税等',
  originalDue: '2026-05-31',
  doneOn: '',
};

function readBack(fields: Partial<ChecklistRow>) {
  const csv = buildChecklistCsv(HEADER, [{ ...ROW, ...fields }]);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('the file has a BOM and CRLF, and quotes a memo with a comma, quotes and a line break', () => {
  const memo = '納付済, "控え"\n2行目';

  expect(buildChecklistCsv(HEADER, [{ ...ROW, memo }])).toBe(
    '\uFEFFTitle,Due,Status,Memo,Period,Category,Original due,Done date\r\n' +
      '法人税の確定申告,2026-06-01,未完了,"納付済, ""控え""\n2行目",2026年3月期,法人税等,2026-05-31,',
  );
});

test.each([
  '=1+1',
  '+81 3 0000 0000',
  '-5000',
  '@SUM(A1)',
  '=1+1\nsecond line',
  '  =1+1',
  '\u3000=1+1',
  '\n=1+1',
  '\tindented',
  '＝1+1',
  '＋1',
  '－1',
  '＠担当',
  '00123',
  '20270111094100123456',
])('the memo %j stays text', memo => {
  expect(readBack({ memo })?.Memo).toBe(`'${memo}`);
});

test.each(['12000', '0', 'a=b', '済\n-控えあり', '𠮷田'])(
  'the memo %j is unchanged',
  memo => {
    expect(readBack({ memo })?.Memo).toBe(memo);
  },
);

test('a title that the user typed stays text', () => {
  expect(readBack({ title: '=A1' })?.Title).toBe("'=A1");
});
