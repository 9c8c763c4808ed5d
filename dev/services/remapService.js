export function createRemapService({ store, events }) {
  return {
    setTestPadOpen: (isTestPadOpen) => store.setState({ isTestPadOpen }),
    setKeyDetectionButton: (keyDetectionButtonId) => store.setState({ keyDetectionButtonId }),
    subscribeToKeyDetection: (listener) => events.subscribe('keyDetection', listener),
    subscribeToPresses: (listener) => events.subscribe('press', listener),
  };
}
