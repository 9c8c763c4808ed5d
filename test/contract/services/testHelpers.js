import { serializeConfig } from '../../../src/utils/configuration/configText';
import { createConfig } from '../../support/createConfig';

export const CONFIG_TEXT = serializeConfig(createConfig({ volume_up: { single: 'next_track' } }));
export const anyString = expect.any(String);
export const anyNumber = expect.any(Number);

/** Returns the list that receives the arguments of each call of the subscribed listener. */
export function recordCalls(service, subscribeMethodName) {
  const listener = jest.fn();
  service[subscribeMethodName](listener);
  return listener.mock.calls;
}
