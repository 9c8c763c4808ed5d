import { suggestDebounce, suggestDoubleTapWindow, suggestLongPressTime } from '../../src/utils/plans/timingSuggestion';
import { createConfig } from '../support/createConfig';

const HOLD_MS = 60;
const suggestWindow = (presses, fields) => suggestDoubleTapWindow(presses, createConfig(fields).buttons);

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
  expect(suggestWindow(createDoubleTaps([100, 100, 100, 100]))).toEqual({ sampleCount: 4, suggestedMs: null });
});

test.each([
  ['intervals of about 100 ms', [92, 100, 108, 97, 112], 150],
  ['one slow double tap', [100, 100, 100, 100, 210], 250],
  ['an interval just below a step, which leaves no margin', [100, 100, 100, 100, 149], 200],
  ['intervals below the lower limit', [45, 45, 45, 45, 45], 100],
  ['intervals at the upper limit', [990, 990, 990, 990, 999], 1000],
])('the window covers %s', (_, intervalsMs, suggestedMs) => {
  expect(suggestWindow(createDoubleTaps(intervalsMs))).toEqual({ sampleCount: 5, suggestedMs });
});

test('double taps that arrive as two single taps give a longer window', () => {
  const presses = createSingleTaps(createSplitGaps([340, 360, 380, 350, 400]));

  expect(suggestWindow(presses)).toEqual({ sampleCount: 5, suggestedMs: 450 });
});

test('recognized and split double taps count together', () => {
  const presses = [...createDoubleTaps([280, 290, 270]), ...createSingleTaps(createSplitGaps([320, 330]))];

  expect(suggestWindow(presses)).toEqual({ sampleCount: 5, suggestedMs: 400 });
});

test('one close pair of single taps does not widen the window', () => {
  const presses = [...createDoubleTaps([100, 100, 100, 100, 100]), ...createSingleTaps([600])];

  expect(suggestWindow(presses).suggestedMs).toBe(150);
});

test.each([
  ['evenly spaced single taps', createSingleTaps(Array(12).fill(500))],
  ['pairs that no window can cover', createSingleTaps([1100, 3000, 1100, 3000, 1100])],
  ['pairs of different buttons', createSingleTaps(createSplitGaps([350, 350, 350]), ['volume_up', 'back'])],
  ['long presses', createSingleTaps(createSplitGaps([350, 350])).map((press) => ({ ...press, gesture: 'long' }))],
])('%s are no samples', (_, presses) => {
  expect(suggestWindow(presses)).toEqual({ sampleCount: 0, suggestedMs: null });
});

test('pairs of single taps from before five good double taps are ignored', () => {
  const presses = [...createSingleTaps([820, 3000, 820]), ...createDoubleTaps([100, 100, 100, 100, 100])];

  expect(suggestWindow(presses).suggestedMs).toBe(150);
});

test('failed double taps before five good ones widen the window', () => {
  const presses = [...createSingleTaps(createSplitGaps([340, 330])), ...createDoubleTaps([150, 160, 140, 150, 160])];

  expect(suggestWindow(presses).suggestedMs).toBe(400);
});

test('two taps 800 ms apart do not move a window that failed double taps have widened', () => {
  const presses = [...createDoubleTaps([150, 160, 140]), ...createSingleTaps(createSplitGaps([340, 330, 800]))];

  expect(suggestWindow(presses).suggestedMs).toBe(400);
});

test('a user whose double taps all take 700 ms gets a window that covers them', () => {
  expect(suggestWindow(createSingleTaps(createSplitGaps([690, 700, 710, 680, 700]))).suggestedMs).toBe(750);
});

test('contact bounce is no sample', () => {
  expect(suggestWindow(createDoubleTaps([10, 10, 12, 9, 10]))).toEqual({ sampleCount: 0, suggestedMs: null });
});

test('the window excludes the debounce interval that precedes it', () => {
  const presses = createDoubleTaps([260, 260, 260, 260, 260]);

  expect(suggestWindow(presses, { volume_up: { debounceMs: 100 } }).suggestedMs).toBe(200);
});

describe('the filter', () => {
  const suggestFilter = (presses, fields) => suggestDebounce(presses, createConfig(fields).buttons);

  test.each([
    [[10], 30],
    [[8, 35, 150], 60],
  ])('covers the bounces among %j ms with %i ms', (intervalsMs, debounceMs) => {
    expect(suggestFilter(createDoubleTaps(intervalsMs))).toEqual({ buttonId: 'volume_up', debounceMs });
  });

  test('covers a bounce at the release of a long press', () => {
    const presses = [
      { buttonId: 'back', gesture: 'long', durationMs: 700, timestamp: 0 },
      { buttonId: 'back', gesture: 'single', durationMs: 5, timestamp: 715 },
    ];

    expect(suggestFilter(presses)).toEqual({ buttonId: 'back', debounceMs: 40 });
  });

  test('is not offered for real double taps', () => {
    expect(suggestFilter(createDoubleTaps([60, 90, 150]))).toBeNull();
  });

  test('is not offered once it covers the bounces', () => {
    expect(suggestFilter(createDoubleTaps([10]), { volume_up: { debounceMs: 30 } })).toBeNull();
  });

  test('is offered at a higher strength when a bounce gets through', () => {
    expect(suggestFilter(createDoubleTaps([25]), { volume_up: { debounceMs: 20 } }).debounceMs).toBe(50);
  });
});

describe('the hold time', () => {
  const createPresses = (holdTimesMs) =>
    holdTimesMs.map((durationMs) => ({ buttonId: 'back', gesture: durationMs < 500 ? 'single' : 'long', durationMs }));

  test('exceeds taps of 650 ms', () => {
    expect(suggestLongPressTime(createPresses([640, 480, 650, 620]), 500)).toBe(800);
  });

  test.each([
    ['two slow taps', [650, 650], 500],
    ['holds between quick taps', [650, 80, 650, 90, 650], 500],
    ['deliberate holds', [2000, 1800, 2400], 500],
    ['taps that the hold time already exceeds', [650, 650, 650], 800],
  ])('stays for %s', (_, holdTimesMs, longPressMs) => {
    expect(suggestLongPressTime(createPresses(holdTimesMs), longPressMs)).toBeNull();
  });
});
