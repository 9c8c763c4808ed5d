import { shallow } from 'zustand/shallow';

const NEW_SCREEN_OFF_CHECK = { isArmed: true, hasScreenTurnedOff: false, hasMediaPlayed: false, buttonIds: [] };

function selectScreenOffCheck({ screenOffCheck, isPlaying }) {
  return { ...screenOffCheck, isMediaPlaying: isPlaying };
}

export function createRemapService({ store, events }) {
  const subscribeToState = (selector, listener) => store.subscribe(selector, () => listener(), { equalityFn: shallow });

  return {
    setTestPadOpen: (isTestPadOpen) => store.setState({ isTestPadOpen }),
    subscribeToPresses: (listener) => events.subscribe('press', listener),

    setKeyDetectionButton: (keyDetectionButtonId) => store.setState({ keyDetectionButtonId }),
    subscribeToKeyDetection: (listener) => events.subscribe('keyDetection', listener),
    subscribeToSystemNavigation: (listener) => events.subscribe('systemNavigation', listener),

    setKeyLearning: (isOn) => events.emit('keyLearningRequest', isOn),
    subscribeToKeyLearning: (listener) => events.subscribe('keyLearning', listener),

    setScreenOffCheck(isArmed) {
      if (store.getState().accessibility !== 'running') return;
      const screenOffCheck = isArmed ? NEW_SCREEN_OFF_CHECK : { ...store.getState().screenOffCheck, isArmed };
      store.setState({ screenOffCheck });
      events.emit('screenOffCheckRequest', isArmed);
    },
    getScreenOffCheck: async () => ({ ok: true, check: selectScreenOffCheck(store.getState()) }),
    subscribeToScreenOffCheck: (listener) => subscribeToState(selectScreenOffCheck, listener),

    async listRecentActivity() {
      const { accessibility, recentActivity } = store.getState();
      return { ok: true, entries: accessibility === 'running' ? recentActivity : [] };
    },
    subscribeToActivity: (listener) => subscribeToState((state) => state.recentActivity, listener),
  };
}
