/* global window */

const TAP_DURATION_MS = 30;
const TAP_INTERVAL_MS = 70;

/** Lists the key events of one press, for `sendKeySequence`. */
export function listPressSteps(buttonId, { delayMs = 0, durationMs = TAP_DURATION_MS } = {}) {
  return [
    { delayMs, keyEvent: 'key_down', buttonId },
    { delayMs: durationMs, keyEvent: 'key_up', buttonId },
  ];
}

export function createButtonHelpers(page) {
  const waitUntilIdle = () => page.evaluate(() => window.device.waitUntilIdle());
  const sendKeySequence = (steps) => page.evaluate((keySteps) => window.device.sendKeySequence(keySteps), steps);

  async function runKeySequence(steps) {
    await waitUntilIdle();
    await sendKeySequence(steps);
    await waitUntilIdle();
  }

  function tapRepeatedly(buttonId, tapCount, intervalMs) {
    const delaysMs = Array.from({ length: tapCount }, (_, index) => (index === 0 ? 0 : intervalMs));
    return runKeySequence(delaysMs.flatMap((delayMs) => listPressSteps(buttonId, { delayMs })));
  }

  return {
    waitUntilIdle,
    sendKeySequence,
    tapButton: (buttonId) => runKeySequence(listPressSteps(buttonId)),
    holdButton: (buttonId, durationMs = 1000) => runKeySequence(listPressSteps(buttonId, { durationMs })),
    doubleTapButton: (buttonId, intervalMs = TAP_INTERVAL_MS) => tapRepeatedly(buttonId, 2, intervalMs),
    tripleTapButton: (buttonId, intervalMs = TAP_INTERVAL_MS) => tapRepeatedly(buttonId, 3, intervalMs),
    pressButtonsTogether: (...buttonIds) =>
      runKeySequence([
        ...buttonIds.map((buttonId) => ({ keyEvent: 'key_down', buttonId })),
        ...buttonIds.map((buttonId) => ({ delayMs: TAP_DURATION_MS, keyEvent: 'key_up', buttonId })),
      ]),
  };
}
