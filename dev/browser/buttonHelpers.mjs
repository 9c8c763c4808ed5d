/* global window */

const TAP_DURATION_MS = 30;

export function createButtonHelpers(page) {
  const waitUntilIdle = () => page.evaluate(() => window.device.waitUntilIdle());

  /** Runs in the page, so that round trips between Playwright and Chromium do not lengthen the intervals. */
  function sendKeySequence(steps) {
    return page.evaluate(async (keySteps) => {
      for (const { delayMs, keyEvent, buttonId } of keySteps) {
        if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
        window.device.sendKey(keyEvent, buttonId);
      }
    }, steps);
  }

  async function pressButton(buttonId, presses) {
    await waitUntilIdle();
    await sendKeySequence(
      presses.flatMap(({ delayMs, durationMs }) => [
        { delayMs, keyEvent: 'key_down', buttonId },
        { delayMs: durationMs, keyEvent: 'key_up', buttonId },
      ]),
    );
    await waitUntilIdle();
  }

  return {
    waitUntilIdle,
    sendKeySequence,
    tapButton: (buttonId) => pressButton(buttonId, [{ durationMs: TAP_DURATION_MS }]),
    holdButton: (buttonId, durationMs = 1000) => pressButton(buttonId, [{ durationMs }]),
    doubleTapButton: (buttonId, intervalMs = 70) =>
      pressButton(buttonId, [{ durationMs: TAP_DURATION_MS }, { delayMs: intervalMs, durationMs: TAP_DURATION_MS }]),
  };
}
