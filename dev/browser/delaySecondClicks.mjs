/* global window, document */

/**
 * Runs in every frame before its scripts. The app ignores a second tap at the same position, and Playwright clicks
 * faster than a person does. So each click in the app leaves an element there, for whose removal the next click waits.
 */
export function delaySecondClicks() {
  if (window === window.top) return;
  // The limits of src/utils/secondTaps.js.
  const timeoutMs = 400;
  const radius = 32;

  function blockClickedArea({ clientX, clientY }) {
    const blocker = document.createElement('div');
    const position = `left: ${clientX - radius}px; top: ${clientY - radius}px`;
    blocker.style.cssText = `position: fixed; z-index: 10000; ${position}; padding: ${radius}px`;
    document.body.append(blocker);
    setTimeout(() => blocker.remove(), timeoutMs);
  }

  window.addEventListener('click', blockClickedArea, { capture: true });
}
