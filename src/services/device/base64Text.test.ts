import { decodeBase64Text, encodeBase64Text } from './base64Text';

describe.each(['', '\uFEFF期限,𠮷田\r\n', '100% %41 %u3042 a+b'])(
  '%j',
  text => {
    const base64 = Buffer.from(text, 'utf8').toString('base64');

    test('is encoded as UTF-8', () => {
      expect(encodeBase64Text(text)).toBe(base64);
    });

    test('is decoded from UTF-8', () => {
      expect(decodeBase64Text(base64)).toBe(text);
    });
  },
);

test('decoding Shift_JIS throws', () => {
  const base64 = Buffer.from([0x8a, 0xfa, 0x8c, 0xc0]).toString('base64');
  expect(() => decodeBase64Text(base64)).toThrow(URIError);
});
