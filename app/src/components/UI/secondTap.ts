import type { GestureResponderEvent } from 'react-native';

/** The second tap of a double tap comes within this time, and about this near. */
const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 32;

interface Taken {
  control: string;
  at: number;
  x: number;
  y: number;
  box: { left: number; right: number; top: number; bottom: number };
}

let last: Taken | undefined;

/**
 * Whether a tap was meant for the control that was tapped a moment ago, and has hit another that took
 * its place. A tap beside that control, however near, is a tap of its own.
 */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader has no spot.
  if (!event || !x || !y) return false;
  const at = event.timeStamp;
  if (last && last.control !== control && at - last.at < DOUBLE_TAP_MS) {
    const { left, right, top, bottom } = last.box;
    const isOnIt = x >= left && x < right && y >= top && y < bottom;
    if (isOnIt && Math.hypot(x - last.x, y - last.y) < SAME_SPOT) return true;
  }
  last = { control, at, x, y, box: event.currentTarget.getBoundingClientRect() };
  return false;
}
