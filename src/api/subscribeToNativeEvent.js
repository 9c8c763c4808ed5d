import { DeviceEventEmitter } from 'react-native';

/** Returns the function that unsubscribes `listener`. */
export function subscribeToNativeEvent(eventName, listener) {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}
