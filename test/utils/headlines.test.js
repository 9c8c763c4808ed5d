import { ACTION_TYPES } from '../../src/utils/configuration/actionCatalog';
import { createAppLaunchBinding, createTextBinding } from '../../src/utils/configuration/bindings';
import { GESTURES } from '../../src/utils/configuration/buttons';
import { getBindingLabel } from '../../src/utils/text/bindingTexts';
import { createButtonHeadline } from '../../src/utils/text/headlines';
import { i18n } from '../../src/utils/text/i18n';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { MAPS } from '../support/sampleApps';

const LINK = createTextBinding('open_link', 'https://example.com:8080/a?b#c');
const BROADCAST = createTextBinding('send_broadcast', 'net.example.RUN');

function createHeadline(fields, chords) {
  return createButtonHeadline(i18n.t, createConfig({ volume_up: fields, chords }), 'volume_up', () => null);
}

test.each([
  ['Hold for Flashlight', { long: 'flashlight' }],
  ['Double-tap to open Maps', { double: createAppLaunchBinding(MAPS) }],
  ['Triple-tap to go back', { triple: 'back' }],
  ['Tap to open example.com:8080', { single: LINK }],
  ['Hold to send a broadcast', { long: BROADCAST }],
  ['Turned off', { single: 'none', long: 'none' }],
])('the title is "%s"', (title, fields) => {
  expect(createHeadline(fields).title).toBe(title);
});

test.each([
  ['Except in 1 app, where it has its own actions.', { overrides: [createAppOverride(MAPS)] }, []],
  [
    'Except at some times, when it has its own actions.',
    { overrides: [createStateOverride('call', { long: 'none' })] },
    [],
  ],
  ['Except when you press it together with another button.', {}, [createChord(['volume_up', 'back'], 'home')]],
])('"Works as normal" is qualified by "%s"', (message, fields, chords) => {
  expect(createHeadline(fields, chords)).toMatchObject({ title: 'Works as normal', message });
});

test('each set of headlines belongs to an action and has every gesture', () => {
  for (const [name, sentences] of Object.entries(i18n.t('headlines', { returnObjects: true }))) {
    expect([...ACTION_TYPES, 'open', 'other']).toContain(name);
    expect(Object.keys(sentences)).toEqual(GESTURES);
  }
});

test.each([
  ['Open example.com:8080', LINK],
  ['Send net.example.RUN', BROADCAST],
])('a binding with a typed parameter is labeled "%s"', (label, binding) => {
  expect(getBindingLabel(i18n.t, binding)).toBe(label);
});
