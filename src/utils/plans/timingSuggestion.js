import { TIMING_LIMITS, TIMING_STEP_MS } from '../configuration/configSchema';

export const MIN_SAMPLE_COUNT = 5;
const MARGIN_MS = 30;
// Pairs of single taps count only if this many of the latest samples are such pairs. Fewer can be a coincidence.
const MIN_SPLIT_COUNT = 2;
// Two single taps are a split double tap if the gaps around them are at least this many times their own interval.
const MIN_GAP_RATIO = 1.5;

const { minMs, maxMs } = TIMING_LIMITS.doubleTapMs;

/** Returns the time from the key-up of `first` to the key-down of `second`, if both are single taps of one button. */
function getSingleTapGapMs(first, second) {
  const isPair = first?.gesture === 'single' && second?.gesture === 'single' && first.buttonId === second.buttonId;
  return isPair ? second.timestamp - (first.timestamp + first.durationMs) : Infinity;
}

/** Returns { intervalMs, isSplit } for each double tap, and for each pair of single taps that was meant as one. */
function listSamples(presses) {
  const gapsMs = presses.map((press, index) => getSingleTapGapMs(press, presses[index + 1]));
  return presses.flatMap((press, index) => {
    if (press.gesture === 'double') return [{ intervalMs: press.durationMs, isSplit: false }];
    const gapMs = gapsMs[index];
    const adjacentGapMs = Math.min(gapsMs[index - 1] ?? Infinity, gapsMs[index + 1] ?? Infinity);
    const isSplit = gapMs + MARGIN_MS <= maxMs && gapMs * MIN_GAP_RATIO <= adjacentGapMs;
    return isSplit ? [{ intervalMs: gapMs, isSplit }] : [];
  });
}

/**
 * Derives a double-tap window from `presses`, oldest first.
 * Returns the number of samples, and `suggestedMs`, which is null below MIN_SAMPLE_COUNT samples.
 */
export function suggestDoubleTapWindow(presses) {
  const samples = listSamples(presses);
  const recentSplitCount = samples.slice(-MIN_SAMPLE_COUNT).filter(({ isSplit }) => isSplit).length;
  const intervalsMs = samples
    .filter(({ isSplit }) => !isSplit || recentSplitCount >= MIN_SPLIT_COUNT)
    .map(({ intervalMs }) => intervalMs);
  const sampleCount = intervalsMs.length;
  if (sampleCount < MIN_SAMPLE_COUNT) return { sampleCount, suggestedMs: null };

  const coveringMs = Math.ceil((Math.max(...intervalsMs) + MARGIN_MS) / TIMING_STEP_MS) * TIMING_STEP_MS;
  return { sampleCount, suggestedMs: Math.min(Math.max(coveringMs, minMs), maxMs) };
}
