import { parseRegistrationNumber } from './registrationNumber';

test.each([
  'T7000012050002',
  't7000012050002',
  '7000012050002',
  'ｔ７０００-０１２０-５０００２',
  'Ｔ７ー００００ー１２０５ー０００２',
  'T7−0000−1205−0002',
  '　T 7000 0120 50002\n',
])('normalises %j', input => {
  expect(parseRegistrationNumber(input)).toEqual({
    value: 'T7000012050002',
    error: null,
  });
});

test('the check digit is 9 when the weighted sum is a multiple of 9', () => {
  expect(parseRegistrationNumber('T9000000000009').error).toBeNull();
});

test.each(['', ' 　'])('blank input %j means no number', input => {
  expect(parseRegistrationNumber(input)).toEqual({ value: null, error: null });
});

test.each([
  ['a wrong check digit', 'T8000012050002'],
  ['a wrong last digit', 'T7000012050003'],
  ['two transposed digits', 'T7000021050002'],
  ['a check digit of 0', 'T0000000000009'],
])('%s is a checkDigit error', (_description, input) => {
  expect(parseRegistrationNumber(input).error).toBe('checkDigit');
});

test.each([
  'T',
  'T700001205000',
  'T70000120500022',
  'X7000012050002',
  'T7OOOO12050002',
])('%j is a format error', input => {
  expect(parseRegistrationNumber(input).error).toBe('format');
});
