import {
  createAppLaunchBinding,
  createShortcutBinding,
  createTextBinding,
} from '../../src/utils/configuration/bindings';
import { listChanges } from '../../src/utils/plans/configChanges';
import { describeChange } from '../../src/utils/text/describeChange';
import { i18n } from '../../src/utils/text/i18n';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { MAPS, MUSIC, ROUTE_SHORTCUT } from '../support/sampleApps';

const APP_NAMES = new Map([MAPS, MUSIC].map(({ packageName, label }) => [packageName, label]));

function describeOnlyChange(nextFields, fields) {
  const changes = listChanges(createConfig(fields), createConfig(nextFields));
  expect(changes).toHaveLength(1);
  return describeChange({ t: i18n.t, appNames: APP_NAMES }, changes[0]);
}

const bindLongPress = (binding) => ({ back: { long: binding } });
const bindShortcut = (intentUri) => bindLongPress(createShortcutBinding({ ...ROUTE_SHORTCUT, intentUri }));

test.each([
  [
    { back: { overrides: [createStateOverride('lock_screen', { triple: 'none' })] } },
    { title: 'Back · Triple tap', condition: 'Lock screen', before: 'Not set', after: 'No action' },
  ],
  [{ chords: [createChord(['back', 'home'], 'none')] }, { title: 'Press Back and Home together', before: 'Not set' }],
  [{ back: { isBroken: true } }, { title: 'Back · Marked as broken', before: 'No', after: 'Yes' }],
  [{ back: { debounceMs: 40 } }, { title: 'Back · Worn button filter', before: 'Off', after: '40 ms' }],
  [{ key_side: {} }, { title: 'Side key', after: 'Added', details: ['Key 1015 of this phone'] }],
  [{ settings: { pauseOnCall: false } }, { title: 'Pause during calls', before: 'On', after: 'Off' }],
  [
    { settings: { excludedPackages: [MAPS.packageName] } },
    { title: 'Maps', before: 'Not excluded', after: 'Excluded' },
  ],
])('%j is described', (fields, expectedDescription) => {
  expect(describeOnlyChange(fields)).toMatchObject(expectedDescription);
});

test.each([
  ['removed', {}, { title: 'Side key', before: 'Added', after: 'Removed' }],
  ['renamed', { key_side: { label: 'Bixby' } }, { title: 'Bixby · Name', before: 'Side key', after: 'Bixby' }],
  [
    'another physical key',
    { key_side: { key: { keyCode: 66, deviceDescriptor: 'keyboard' } } },
    { before: 'Key 1015 of this phone', after: 'Key 66 of a connected device' },
  ],
])('a learned key that is %s is described', (_, fields, expectedDescription) => {
  expect(describeOnlyChange(fields, { key_side: {} })).toMatchObject(expectedDescription);
});

describe('an app', () => {
  test('that is installed has its own name, whatever the label claims', () => {
    const overrides = [
      createAppOverride({ ...MUSIC, label: 'Bank' }, { long: createAppLaunchBinding({ ...MAPS, label: 'Torch' }) }),
    ];

    expect(describeOnlyChange({ back: { overrides } })).toMatchObject({ condition: 'In Music', after: 'Open Maps' });
  });

  test('that is missing has its label with its package', () => {
    const binding = createAppLaunchBinding({ packageName: 'com.example.other', label: 'Maps' });

    expect(describeOnlyChange(bindLongPress(binding)).after).toBe('Open Maps (com.example.other)');
  });
});

describe('the destination', () => {
  test.each([
    ['open_link', 'https://example.org/a', 'Leads to https://example.org/a'],
    ['send_broadcast', 'org.example.PING', 'Sends org.example.PING'],
  ])('of %s is shown', (actionType, param, expectedDetail) => {
    expect(describeOnlyChange(bindLongPress(createTextBinding(actionType, param))).details).toEqual([expectedDetail]);
  });

  test.each([
    ['an address', 'intent://a.example/b#Intent;scheme=https;end', ['Leads to https://a.example/b']],
    ['two schemes', 'intent://a.example#Intent;scheme=https;scheme=http;end', ['Leads to http://a.example']],
    ['a selector', 'intent:123#Intent;scheme=tel;SEL;scheme=https;end', ['Leads to tel:123']],
    ['an extra', 'intent:#Intent;S.url=a.example;end', ['Passes on S.url=a.example']],
    ['a bidi control', 'intent://a\u202e.example#Intent;scheme=https;end', ['Leads to https://a%E2%80%AE.example']],
    ['half of an emoji', 'intent:😀\ud83d#Intent;scheme=a;end', ['Leads to a:%F0%9F%98%80%EF%BF%BD']],
    ['no fields', 'intent://a.example', ['Leads to intent://a.example']],
    ['nothing but its app', 'intent:#Intent;end', []],
  ])('of a shortcut with %s is shown', (_, intentUri, expectedDetails) => {
    expect(describeOnlyChange(bindShortcut(intentUri)).details).toEqual(['Opens Maps', ...expectedDetails]);
  });
});
