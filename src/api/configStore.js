import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';
import { toResult } from './toResult';

/** Stores the configuration text where the accessibility service and the Quick Settings tile read it. */
export function createConfigStore() {
  const { RebuttonConfig } = NativeModules;
  return {
    load: () => toResult(RebuttonConfig.load(), { valueKey: 'text' }),
    save: (text, expectedMappingEnabled) => toResult(RebuttonConfig.save(text, expectedMappingEnabled)),
    reset: (rejectedText) => toResult(RebuttonConfig.reset(rejectedText)),
    subscribe: (listener) => subscribeToNativeEvent('rebutton.configChanged', () => listener()),
  };
}
