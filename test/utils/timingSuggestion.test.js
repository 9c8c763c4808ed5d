import { suggestDoubleTapWindow } from '../../src/utils/plans/timingSuggestion';

const HOLD_MS = 60;

function createDoubleTaps(intervalsMs) {
  return intervalsMs.map((durationMs, index) => ({
    buttonId: 'volume_up',
    gesture: 'double',
    durationMs,
    timestamp: index * 2000,
  }));
}

/** Returns single taps with `gapsMs` between each key-up and the next key-down. */
function createSingleTaps(gapsMs, buttonIds = ['volume_up']) {
  let timestamp = 100_000;
  return [...gapsMs, 0].map((gapMs, index) => {
    const press = { buttonId: buttonIds[index % buttonIds.length], gesture: 'single', durationMs: HOLD_MS, timestamp };
    timestamp += HOLD_MS + gapMs;
    return press;
  });
}

const createSplitGaps = (intervalsMs) => intervalsMs.flatMap((intervalMs) => [intervalMs, 1500]).slice(0, -1);

test('four double taps give no suggestion', () => {
  expect(suggestDoubleTapWindow(createDoubleTaps([100, 100, 100, 100]))).toEqual({ sampleCount: 4, suggestedMs: null });
});

test.each([
  ['intervals of about 100 ms', [92, 100, 108, 97, 112], 150],
  ['one slow double tap', [100, 100, 100, 100, 210], 250],
  ['an interval just below a step, which leaves no margin', [100, 100, 100, 100, 149], 200],
  ['intervals below the lower limit', [10, 10, 10, 10, 10], 100],
  ['intervals at the upper limit', [990, 990, 990, 990, 999], 1000],
])('the window covers %s', (_, intervalsMs, suggestedMs) => {
  expect(suggestDoubleTapWindow(createDoubleTaps(intervalsMs))).toEqual({ sampleCount: 5, suggestedMs });
});

test('double taps that arrive as two single taps give a longer window', () => {
  const presses = createSingleTaps(createSplitGaps([340, 360, 380, 350, 400]));

  expect(suggestDoubleTapWindow(presses)).toEqual({ sampleCount: 5, suggestedMs: 450 });
});

test('recognized and split double taps count together', () => {
  const presses = [...createDoubleTaps([280, 290, 270]), ...createSingleTaps(createSplitGaps([320, 330]))];

  expect(suggestDoubleTapWindow(presses)).toEqual({ sampleCount: 5, suggestedMs: 400 });
});

test('one close pair of single taps does not widen the window', () => {
  const presses = [...createDoubleTaps([100, 100, 100, 100, 100]), ...createSingleTaps([600])];

  expect(suggestDoubleTapWindow(presses).suggestedMs).toBe(150);
});

test.each([
  ['evenly spaced single taps', createSingleTaps(Array(12).fill(500))],
  ['pairs that no window can cover', createSingleTaps([1100, 3000, 1100, 3000, 1100])],
  ['pairs of different buttons', createSingleTaps(createSplitGaps([350, 350, 350]), ['volume_up', 'back'])],
  ['long presses', createSingleTaps(createSplitGaps([350, 350])).map((press) => ({ ...press, gesture: 'long' }))],
])('%s are no samples', (_, presses) => {
  expect(suggestDoubleTapWindow(presses)).toEqual({ sampleCount: 0, suggestedMs: null });
});

test('pairs of single taps from before five good double taps are ignored', () => {
  const presses = [...createSingleTaps([820, 3000, 820]), ...createDoubleTaps([100, 100, 100, 100, 100])];

  expect(suggestDoubleTapWindow(presses).suggestedMs).toBe(150);
});
