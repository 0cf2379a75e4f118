import { buildFileName } from './buildFileName';

test.each([
  ['髙橋&𠮷田合同会社', '髙橋&𠮷田合同会社_2027年3月期.csv'],
  ['A/B\\C', 'A_B_C_2027年3月期.csv'],
  ['../up', '_._up_2027年3月期.csv'],
  ['a:*?"<>|#%z', 'a_________z_2027年3月期.csv'],
  ['a\n\t\u202Ez', 'a___z_2027年3月期.csv'],
])('the company %j gives %s', (name, expected) => {
  expect(buildFileName([name, '2027年3月期'], 'csv')).toBe(expected);
});
