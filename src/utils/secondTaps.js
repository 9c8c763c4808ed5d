// Android's double-tap timeout of 300 ms, plus the duration of the second touch.
const SECOND_TAP_TIMEOUT_MS = 400;
// Less than the height of a row, so that the next row responds at once.
const SECOND_TAP_RADIUS = 32;

let previousTap = null;

function isSecondTap({ x, y, timeMs }) {
  return (
    previousTap !== null &&
    timeMs - previousTap.timeMs < SECOND_TAP_TIMEOUT_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < SECOND_TAP_RADIUS
  );
}

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap anywhere in the app: the
 * first tap may have put another control under the finger. `isToggle` marks a control that replaces nothing.
 * A press from TalkBack or a keyboard has no position, and always counts.
 */
export function ignoreSecondTap(onPress, { isToggle = false } = {}) {
  return (event) => {
    if (event?.nativeEvent.pageX !== undefined) {
      // A touch has its own timestamp, which a slow render after the first tap does not delay. A mouse click has none.
      const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
      const tap = { x: pageX, y: pageY, timeMs: timestamp };
      if (isSecondTap(tap)) return;
      previousTap = isToggle ? null : tap;
    }
    onPress();
  };
}
