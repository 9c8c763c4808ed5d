import { clickButtons, clickChoice, findControl } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene, REMAPPED_CONFIG } from './createScene.mjs';

const SHEET_ANIMATION_TIMEOUT_MS = 1000;
const NO_BINDINGS = { config: {} };
const CHORD_AND_LEARNED_KEY = {
  config: {
    buttons: { key_side: { label: 'Side key', key: { keyCode: 1015 }, single: createBinding('assistant') } },
    chords: [{ buttonIds: ['volume_up', 'volume_down'], binding: createBinding('play_pause') }],
  },
};

/** `labels` are the buttons that lead from the Buttons tab to the picker. */
function createPickerScene(options, prepare, labels = ['Volume Down', 'Long press']) {
  return createScene(options, async (session) => {
    await clickButtons(session, ...labels);
    // Focusing a control of a sheet that is still off screen makes the browser scroll the sheet's container.
    await session.page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
    await prepare?.(session);
  });
}

const createStateScene = (stateLabel, options = NO_BINDINGS, prepare = null) =>
  createPickerScene(options, prepare, ['Volume Down', 'Different at some times', stateLabel, 'Long press']);

const searchActions = (query) => (session) => findControl(session, 'searchbox', 'Search actions').fill(query);

function createEntryScene(actionLabel, text, finalLabel) {
  return createPickerScene({}, async (session) => {
    await clickChoice(session, actionLabel);
    if (text === undefined) return;
    await session.app.getByRole('textbox').fill(text);
    await clickButtons(session, finalLabel);
  });
}

export const PICKER_SCENES = {
  'picker-groups': createPickerScene(NO_BINDINGS),
  'picker-current-choice': createPickerScene({}),
  'picker-greyed-out-and-locked': createPickerScene({ ...NO_BINDINGS, device: { hasFlash: false }, height: 3300 }),
  'picker-search': createPickerScene({}, searchActions('mute')),
  'picker-no-match': createPickerScene({}, searchActions('teleport')),
  'picker-only-during-calls': createPickerScene({}, searchActions('hang up')),
  'picker-permission-prompt': createPickerScene({}, (session) => clickChoice(session, 'Turn screen off')),
  'picker-volume-direction': createPickerScene({}, (session) => clickChoice(session, 'Change volume')),
  'picker-saved-toast': createPickerScene({}, (session) => clickChoice(session, 'Screenshot')),
  'picker-screen-off': createStateScene('Screen off'),
  'picker-during-calls': createStateScene('During calls', NO_BINDINGS, searchActions('call')),
  'picker-chord': createPickerScene(CHORD_AND_LEARNED_KEY, null, ['Volume Up + Volume Down', 'Both together']),
  'picker-learned-key': createPickerScene(CHORD_AND_LEARNED_KEY, null, ['Side key', 'Single tap']),

  'entry-link': createEntryScene('Open a link'),
  'entry-link-invalid': createEntryScene('Open a link', 'ftp://example.com', 'Save'),
  'entry-link-discard-confirmation': createEntryScene('Open a link', 'example.com', 'Navigate up'),
  'entry-broadcast': createEntryScene('Send a broadcast'),
  'entry-broadcast-reserved': createEntryScene('Send a broadcast', 'android.intent.action.REBOOT', 'Save'),

  'notification-offer': createScene({ config: REMAPPED_CONFIG, device: { notifications: false } }, (session) =>
    session.app.getByRole('dialog').waitFor(),
  ),
};
