import { DeviceEventEmitter } from 'react-native';

/** Calls `listener` with the event's parsed payload, or with no argument. Returns the function that unsubscribes it. */
export function subscribeToNativeEvent(eventName, listener) {
  const subscription = DeviceEventEmitter.addListener(eventName, (payloadJson) =>
    payloadJson ? listener(JSON.parse(payloadJson)) : listener(),
  );
  return () => subscription.remove();
}
