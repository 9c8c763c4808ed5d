import { createVolumeBinding } from '../../src/utils/configuration/bindings';
import { getInheritedBinding } from '../../src/utils/configuration/inheritedBinding';
import { createConfig } from '../support/createConfig';

const FLASHLIGHT = { volume_up: { long: 'flashlight' } };
const VOLUME_REPAIR = { volume_up: { long: createVolumeBinding('down') }, volume_down: { isBroken: true } };
const BACK_REPAIR = { volume_up: { long: 'back' }, back: { isBroken: true } };

test.each([
  ['lock_screen', 'a general binding', 'flashlight', FLASHLIGHT],
  ['screen_off', 'a general binding', 'default', FLASHLIGHT],
  ['screen_off', 'a volume repair', 'volume', VOLUME_REPAIR],
  ['screen_off', 'a Back repair', 'default', BACK_REPAIR],
  ['call', 'a paused binding', 'default', FLASHLIGHT],
  ['call', 'a Back repair', 'back', BACK_REPAIR],
  ['call', 'a binding that calls do not pause', 'flashlight', { ...FLASHLIGHT, settings: { pauseOnCall: false } }],
])('under %s, %s resolves to %s', (type, _description, actionType, fields) => {
  const target = { buttonId: 'volume_up', gesture: 'long', condition: { type } };

  expect(getInheritedBinding(createConfig(fields), target).actionType).toBe(actionType);
});
