import throttle from 'lodash.throttle';
import { createStore } from 'zustand';

export const MAX_PRESS_COUNT = 50;
const RENDER_INTERVAL_MS = 100;

/** `presses` holds the latest Test Pad reports, oldest first. */
export function createTestPadStore(remapService) {
  let receivedPresses = [];
  let nextPressId = 0;

  return createStore((set) => {
    const publishPresses = throttle(() => set({ presses: receivedPresses }), RENDER_INTERVAL_MS);

    function addPress({ buttonId, gesture, durationMs, timestamp }) {
      const press = { id: nextPressId++, buttonId, gesture, durationMs, timestamp };
      receivedPresses = [...receivedPresses.slice(1 - MAX_PRESS_COUNT), press];
      publishPresses();
    }

    return {
      presses: [],

      /** Suspends all actions and collects presses until the returned function is called. */
      startListening() {
        const unsubscribe = remapService.subscribeToPresses(addPress);
        remapService.setTestPadOpen(true);
        return () => {
          remapService.setTestPadOpen(false);
          unsubscribe();
          publishPresses.flush();
        };
      },

      clearPresses() {
        receivedPresses = [];
        publishPresses.cancel();
        set({ presses: [] });
      },
    };
  });
}
