// Derives settings from the Test Pad's `presses`, oldest first. A press has the `timestamp` of its key-down, and its
// `durationMs` is the hold time, or for a double tap the interval from the first key-up to the second key-down.
import { DEBOUNCE_STEP_MS, getDebounceLimits, TIMING_LIMITS, TIMING_STEP_MS } from '../configuration/configSchema';

export const MIN_SAMPLE_COUNT = 5;

// No finger releases and presses again within this time.
const MAX_BOUNCE_MS = 40;
const DEBOUNCE_MARGIN_MS = 20;

const WINDOW_MARGIN_MS = 30;
// Two single taps are a split double tap if the gaps around them are at least this many times their own interval.
const MIN_GAP_RATIO = 1.5;
// A longer split interval counts only up to MAX_MEDIAN_RATIO times the median, which admits a user who is always slow.
const MAX_USUAL_SPLIT_MS = 500;
const MAX_MEDIAN_RATIO = 1.5;

const MIN_SLOW_TAP_COUNT = 3;
// A user with a shorter press can tap quickly, and a longer press is a deliberate hold.
const SLOW_TAP_LIMITS = { minMs: 300, maxMs: 1500 };
const HOLD_MARGIN_MS = 150;

function roundUpWithin(valueMs, stepMs, { minMs, maxMs }) {
  return Math.min(Math.max(Math.ceil(valueMs / stepMs) * stepMs, minMs), maxMs);
}

/** Returns the time from the key-up of `first` to the key-down of `second`, or Infinity if that is not known. */
function getGapMs(first, second) {
  if (!first || first.buttonId !== second?.buttonId) return Infinity;
  if (first.gesture === 'double' || second.gesture === 'double') return Infinity;
  const gapMs = second.timestamp - (first.timestamp + first.durationMs);
  return gapMs >= 0 ? gapMs : Infinity;
}

/** Returns true for a double tap that was contact bounce. */
export function isBounce({ gesture, durationMs }) {
  return gesture === 'double' && durationMs <= MAX_BOUNCE_MS;
}

/** Returns the interval of the contact bounce that ended `presses[index]`, or null. */
function getBounceMs(presses, index) {
  if (isBounce(presses[index])) return presses[index].durationMs;
  const gapMs = getGapMs(presses[index], presses[index + 1]);
  return gapMs <= MAX_BOUNCE_MS ? gapMs : null;
}

/** Returns { buttonId, debounceMs } for the button that bounced last and lacks a strong enough filter, or null. */
export function suggestDebounce(presses, buttons) {
  const bounces = presses
    .map(({ buttonId }, index) => ({ buttonId, bounceMs: getBounceMs(presses, index) }))
    .filter(({ buttonId, bounceMs }) => bounceMs !== null && bounceMs >= buttons[buttonId].debounceMs);
  if (bounces.length === 0) return null;

  const { buttonId } = bounces.at(-1);
  const intervalsMs = bounces.filter((bounce) => bounce.buttonId === buttonId).map(({ bounceMs }) => bounceMs);
  const requiredMs = Math.max(...intervalsMs) + DEBOUNCE_MARGIN_MS;
  return { buttonId, debounceMs: roundUpWithin(requiredMs, DEBOUNCE_STEP_MS, getDebounceLimits(buttonId)) };
}

/** Returns { buttonId, intervalMs, isSplit } for each double tap, and each pair of single taps that was meant as one. */
function listSamples(presses) {
  const gapsMs = presses.map((press, index) =>
    press.gesture === 'single' && presses[index + 1]?.gesture === 'single'
      ? getGapMs(press, presses[index + 1])
      : Infinity,
  );
  return presses.flatMap(({ buttonId, gesture, durationMs }, index) => {
    if (gesture === 'double') return [{ buttonId, intervalMs: durationMs, isSplit: false }];
    const gapMs = gapsMs[index];
    const adjacentGapMs = Math.min(gapsMs[index - 1] ?? Infinity, gapsMs[index + 1] ?? Infinity);
    const isSplit =
      gapMs + WINDOW_MARGIN_MS <= TIMING_LIMITS.doubleTapMs.maxMs && gapMs * MIN_GAP_RATIO <= adjacentGapMs;
    return isSplit ? [{ buttonId, intervalMs: gapMs, isSplit }] : [];
  });
}

function getLowerMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

/** Returns the number of samples, and the double-tap window `suggestedMs`, which is null below MIN_SAMPLE_COUNT. */
export function suggestDoubleTapWindow(presses, buttons) {
  const candidates = listSamples(presses).filter(({ intervalMs }) => intervalMs > MAX_BOUNCE_MS);
  const medianMs = getLowerMedian(candidates.map(({ intervalMs }) => intervalMs));
  const maxSplitMs = Math.max(MAX_USUAL_SPLIT_MS, MAX_MEDIAN_RATIO * medianMs);
  const samples = candidates.filter(({ intervalMs, isSplit }) => !isSplit || intervalMs <= maxSplitMs);
  const sampleCount = samples.length;
  if (sampleCount < MIN_SAMPLE_COUNT) return { sampleCount, suggestedMs: null };

  // The window opens after the button's debounce interval.
  const windowsMs = samples.map(({ buttonId, intervalMs }) => intervalMs - buttons[buttonId].debounceMs);
  const requiredMs = Math.max(...windowsMs) + WINDOW_MARGIN_MS;
  return { sampleCount, suggestedMs: roundUpWithin(requiredMs, TIMING_STEP_MS, TIMING_LIMITS.doubleTapMs) };
}

/** Returns a longer hold time if the latest presses look like slow taps that reach `longPressMs`, or else null. */
export function suggestLongPressTime(presses, longPressMs) {
  const holdTimesMs = presses
    .filter(({ gesture }) => gesture !== 'double')
    .slice(-MIN_SAMPLE_COUNT)
    .map(({ durationMs }) => durationMs);
  const areSlowTaps = holdTimesMs.every((holdMs) => holdMs >= SLOW_TAP_LIMITS.minMs && holdMs <= SLOW_TAP_LIMITS.maxMs);
  if (!areSlowTaps || holdTimesMs.filter((holdMs) => holdMs >= longPressMs).length < MIN_SLOW_TAP_COUNT) return null;
  return roundUpWithin(Math.max(...holdTimesMs) + HOLD_MARGIN_MS, TIMING_STEP_MS, TIMING_LIMITS.longPressMs);
}
