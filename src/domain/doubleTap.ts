/** From one release to the next. The value is Android's double-tap timeout. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** In points: about half of the smallest control, so a tap on a neighbour is a new tap. */
const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}
