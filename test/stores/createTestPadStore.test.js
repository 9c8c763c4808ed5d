import { createTestPadStore, MAX_PRESS_COUNT } from '../../src/stores/createTestPadStore';
import { FakeRemapService } from '../support/fakes/FakeRemapService';

jest.useFakeTimers();

/** Sends 1,000 presses in one second of fake time, and returns every list that the store published. */
function sendPressBurst() {
  const remapService = new FakeRemapService();
  const store = createTestPadStore(remapService);
  const publishedLists = [];
  store.subscribe(({ presses }) => publishedLists.push(presses));
  store.getState().startListening();
  for (let timestamp = 1; timestamp <= 1000; timestamp++) {
    remapService.emitPress({ buttonId: 'back', gesture: 'single', durationMs: 1, timestamp });
    jest.advanceTimersByTime(1);
  }
  jest.runOnlyPendingTimers();
  return publishedLists;
}

test('1,000 presses keep memory bounded', () => {
  expect(Math.max(...sendPressBurst().map((presses) => presses.length))).toBe(MAX_PRESS_COUNT);
});

test('1,000 presses in a second are published about ten times', () => {
  expect(sendPressBurst().length).toBeLessThanOrEqual(12);
});

test('the last press of a burst is published', () => {
  expect(sendPressBurst().at(-1).at(-1).timestamp).toBe(1000);
});
