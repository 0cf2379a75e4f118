import { isDoubleTap } from './doubleTap';

const FIRST_TAP = { x: 200, y: 780, timeMs: 5000 };

test.each([
  ['a quick tap nearby', { x: 208, y: 774, timeMs: 5200 }, true],
  ['a later tap', { x: 200, y: 780, timeMs: 5400 }, false],
  ['a quick tap on the next row', { x: 200, y: 824, timeMs: 5200 }, false],
])('%s: isDoubleTap(%j) is %s', (_, secondTap, expected) => {
  expect(isDoubleTap(FIRST_TAP, secondTap)).toBe(expected);
});
