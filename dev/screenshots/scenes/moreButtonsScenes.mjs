import { clickButtons, findControl, waitForText } from '../../browser/appSteps.mjs';
import { createBinding, createConfigText } from '../../browser/configText.mjs';
import { createClickSteps } from './bindingScenes.mjs';
import { createScene, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const SIDE_KEY = { keyCode: 1015 };
const SHUTTER_KEY = { keyCode: 24, deviceDescriptor: 'selfie-shutter' };
const MORE_BUTTONS = {
  config: {
    buttons: {
      key_side: {
        label: 'Side key',
        key: SIDE_KEY,
        single: createBinding('flashlight'),
        triple: createBinding('screenshot'),
        overrides: [{ condition: { type: 'call' }, single: createBinding('mic_mute') }],
      },
      key_shutter: { label: 'Selfie Shutter: Volume Up', key: SHUTTER_KEY },
    },
    chords: [
      { buttonIds: ['volume_up', 'volume_down'], binding: createBinding('play_pause') },
      { buttonIds: ['headset', 'key_side'], binding: createBinding('screen_off') },
    ],
  },
};
const KEYS_AT_LIMIT = Object.fromEntries(
  Array.from({ length: 50 }, (_, index) => [
    `key_${index}`,
    { label: `Key ${index + 1}`, key: { keyCode: 2000 + index } },
  ]),
);

function learnKey(event) {
  return async (session) => {
    await clickButtons(session, 'Add a button');
    await waitForText(session, 'Press the button');
    await session.emitEvent('keyLearning', { deviceName: null, buttonId: null, isTypingKey: false, ...event });
  };
}

function pickButtons(...labels) {
  return async (session) => {
    await clickButtons(session, 'Two buttons together');
    for (const label of labels) await findControl(session, 'checkbox', label).click();
  };
}

async function scrollToButton(session, label) {
  const button = findControl(session, 'button', label);
  await findControl(session, 'button', 'Volume Down').hover();
  while ((await button.count()) === 0) await session.page.mouse.wheel(0, 600);
}

export const MORE_BUTTONS_SCENES = {
  'more-buttons-none': createScene({ height: 1400 }),
  'more-buttons-several': createScene({ ...MORE_BUTTONS, height: 1800 }),

  'learned-key-detail': createScene({ ...MORE_BUTTONS, height: 1300 }, createClickSteps('Side key')),
  'learned-key-rename': createScene(MORE_BUTTONS, createClickSteps('Side key', 'Rename')),
  'learned-key-remove': createScene(MORE_BUTTONS, createClickSteps('Side key', 'Remove this button')),
  'learned-key-removed': createScene(MORE_BUTTONS, async (session) => {
    await clickButtons(session, 'Side key');
    await session.setDeviceState({ configText: createConfigText({}) });
    await session.emitEvent('configChange');
  }),

  'add-button-waiting': createScene({}, createClickSteps('Add a button')),
  'add-button-found': createScene({}, learnKey({ key: SHUTTER_KEY, deviceName: 'Selfie Shutter' })),
  'add-button-invalid-name': createScene({}, async (session) => {
    await learnKey({ key: SIDE_KEY })(session);
    await findControl(session, 'textbox', 'Name').fill('Headset');
    await clickButtons(session, 'Add button');
  }),
  'add-button-already-added': createScene(MORE_BUTTONS, learnKey({ key: SIDE_KEY, buttonId: 'key_side' })),
  'add-button-refused': createScene({}, learnKey({ key: { keyCode: 8 }, isTypingKey: true })),
  'add-button-nothing-arrived': createScene({}, async (session) => {
    await clickButtons(session, 'Add a button');
    await session.setDeviceState({ isScreenOn: false });
    await session.setDeviceState({ isScreenOn: true });
  }),
  'add-button-service-off': createScene(SKIPPED_ACCESSIBILITY, createClickSteps('Add a button')),
  'add-button-limit': createScene({ config: { buttons: KEYS_AT_LIMIT } }, async (session) => {
    await scrollToButton(session, 'Add a button');
    await clickButtons(session, 'Add a button');
  }),

  'chord-none-picked': createScene({ config: { keyDetection: { recents: 'undetectable' } } }, pickButtons()),
  'chord-one-picked': createScene(MORE_BUTTONS, pickButtons('Side key')),
  'chord-two-picked': createScene({}, pickButtons('Volume Up', 'Volume Down')),
  'chord-existing': createScene(MORE_BUTTONS, pickButtons('Volume Up', 'Volume Down')),
  'chord-detail': createScene(MORE_BUTTONS, createClickSteps('Volume Up + Volume Down')),
  'chord-problem': createScene(MORE_BUTTONS, createClickSteps('Headset + Side key')),
};
