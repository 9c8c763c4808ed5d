import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

/**
 * Controls the engine's capture modes and reads its reports. Native code ends the Test Pad, the key detection check
 * and key learning when the activity pauses. The screen-off check outlasts the pause.
 */
export function createRemapService() {
  const { RebuttonRemap } = NativeModules;
  return {
    setTestPadOpen: (isOpen) => RebuttonRemap.setTestPadOpen(isOpen),
    subscribeToPresses: (listener) => subscribeToNativeEvent('rebutton.pressReported', listener),

    setKeyDetectionButton: (buttonId) => RebuttonRemap.setKeyDetectionButton(buttonId),
    subscribeToKeyDetection: (listener) =>
      subscribeToNativeEvent('rebutton.keyDetected', ({ buttonId }) => listener(buttonId)),
    subscribeToSystemNavigation: (listener) =>
      subscribeToNativeEvent('rebutton.systemNavigated', ({ buttonId }) => listener(buttonId)),

    setKeyLearning: (isOn) => RebuttonRemap.setKeyLearning(isOn),
    subscribeToKeyLearning: (listener) => subscribeToNativeEvent('rebutton.keyLearned', listener),

    setScreenOffCheck: (isArmed) => RebuttonRemap.setScreenOffCheck(isArmed),
    getScreenOffCheck: () => toResult(RebuttonRemap.getScreenOffCheck().then(JSON.parse), { valueKey: 'check' }),
    subscribeToScreenOffCheck: (listener) => subscribeToNativeEvent('rebutton.screenOffCheckChanged', listener),

    listRecentActivity: () => toResult(RebuttonRemap.listRecentActivity().then(JSON.parse), { valueKey: 'entries' }),
    subscribeToActivity: (listener) => subscribeToNativeEvent('rebutton.activityChanged', listener),
  };
}
