import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

/** Controls the Test Pad and the key detection check. Native code ends both when the activity pauses. */
export function createRemapService() {
  const { RebuttonRemap } = NativeModules;
  return {
    setTestPadOpen: (isOpen) => RebuttonRemap.setTestPadOpen(isOpen),
    setKeyDetectionButton: (buttonId) => RebuttonRemap.setKeyDetectionButton(buttonId),
    subscribeToKeyDetection: (listener) => subscribeToNativeEvent('rebutton.keyDetected', listener),
    subscribeToPresses: (listener) => subscribeToNativeEvent('rebutton.pressReported', listener),
  };
}
