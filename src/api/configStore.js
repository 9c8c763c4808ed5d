import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

/** Stores the configuration where the accessibility service and the Quick Settings tile read it. */
export function createNativeConfigStore() {
  const { RebuttonConfig } = NativeModules;

  async function load() {
    const { ok, values } = await toResult(RebuttonConfig.load().then(JSON.parse), { valueKey: 'values' });
    return { ok, ...values };
  }

  return {
    load,
    /** Writes the given ones of `text`, `mappingEnabled` and `rejectedText` atomically. Null removes a value. */
    save: (values) => toResult(RebuttonConfig.save(JSON.stringify(values))),
    subscribe: (listener) => subscribeToNativeEvent('rebutton.configChanged', listener),
  };
}
