import { TIMING_LIMITS, TIMING_STEP_MS } from './configSchema';

export const MIN_SAMPLE_COUNT = 5;
const MARGIN_MS = 30;
// One close pair of single taps can be a coincidence.
const MIN_SPLIT_COUNT = 2;
// Two single taps are a split double tap if the gaps around them are at least this many times their own interval.
const MIN_GAP_RATIO = 1.5;

const { minMs, maxMs } = TIMING_LIMITS.doubleTapMs;

/** Returns the time from the key-up of `first` to the key-down of `second`, if both are single taps of one button. */
function getSingleTapGapMs(first, second) {
  const isPair = first?.gesture === 'single' && second?.gesture === 'single' && first.buttonId === second.buttonId;
  return isPair ? second.timestamp - (first.timestamp + first.durationMs) : Infinity;
}

function listSplitIntervals(presses) {
  const gapsMs = presses.map((press, index) => getSingleTapGapMs(press, presses[index + 1]));
  return gapsMs.filter((gapMs, index) => {
    const adjacentGapMs = Math.min(gapsMs[index - 1] ?? Infinity, gapsMs[index + 1] ?? Infinity);
    return gapMs + MARGIN_MS <= maxMs && gapMs * MIN_GAP_RATIO <= adjacentGapMs;
  });
}

/**
 * Derives a double-tap window from `presses`, oldest first.
 * Returns the number of samples, and `suggestedMs`, which is null below MIN_SAMPLE_COUNT samples.
 */
export function suggestDoubleTapWindow(presses) {
  const splitIntervalsMs = listSplitIntervals(presses);
  const intervalsMs = [
    ...presses.filter(({ gesture }) => gesture === 'double').map(({ durationMs }) => durationMs),
    ...(splitIntervalsMs.length >= MIN_SPLIT_COUNT ? splitIntervalsMs : []),
  ];
  const sampleCount = intervalsMs.length;
  if (sampleCount < MIN_SAMPLE_COUNT) return { sampleCount, suggestedMs: null };

  const coveringMs = Math.ceil((Math.max(...intervalsMs) + MARGIN_MS) / TIMING_STEP_MS) * TIMING_STEP_MS;
  return { sampleCount, suggestedMs: Math.min(Math.max(coveringMs, minMs), maxMs) };
}
