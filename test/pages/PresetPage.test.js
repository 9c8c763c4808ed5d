import { screen } from '@testing-library/react-native';

import { AssignmentRow } from '../../src/components/changes/AssignmentList';
import { PhoneIllustration } from '../../src/components/layout/PhoneIllustration';
import { RowIcon } from '../../src/components/rows/RowIcon';
import { CHORD_ICON } from '../../src/utils/configuration/chords';
import { listChanges } from '../../src/utils/plans/configChanges';
import { createChord, createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp, renderRoute, runAndSettle } from '../support/renderApp';
import { getButton, getHeading, getSwitch, pressButtons, pressElement, queryButton } from '../support/userActions';

const BROKEN = { isBroken: true };
const REPAIRED_BACK = { back: BROKEN, volume_down: { long: 'back' } };
const getStoredButtons = ({ configStore }) => configStore.getStoredConfig().buttons;

function openPreset(presetId, fields, status) {
  return renderRoute('Preset', { presetId }, { config: createConfig(fields), status });
}

async function applyPreset(...args) {
  const services = await openPreset(...args);
  await pressButtons('Apply');
  return services;
}

test('the change is previewed', async () => {
  await openPreset('flashlight');

  expect(screen.getByLabelText('Volume Down · Long press: from Default to Flashlight')).toBeOnTheScreen();
});

test('Apply stores the change', async () => {
  const services = await applyPreset('flashlight');

  expect(getStoredButtons(services).volume_down.long.actionType).toBe('flashlight');
});

test('the switch is disabled during a slow save, which would drop it', async () => {
  const { configStore } = await openPreset('headset', { headset: { double: 'assistant' } });
  configStore.saveGate.close();

  await pressButtons('Apply');

  expect(getSwitch('Replace what I set up')).toBeDisabled();
});

test('Undo brings back a binding that the user chose to replace', async () => {
  const fields = { headset: { double: 'assistant' } };
  const { configStore } = await openPreset('headset', fields);
  await pressElement(getSwitch('Replace what I set up'));
  await pressButtons('Apply');
  expect(getStoredButtons({ configStore }).headset.double.actionType).toBe('next_track');

  await pressButtons('Undo');

  expect(listChanges(createConfig(fields), configStore.getStoredConfig())).toEqual([]);
});

test('a preset that is already set up has nothing to apply', async () => {
  await openPreset('flashlight', { volume_down: { long: 'flashlight' } });

  expect(screen.getByText(/All set/)).toBeOnTheScreen();
  expect(queryButton('Apply')).toBeNull();
});

test.each([
  ['Quick flashlight', /No flashlight/, {}, { hasFlash: false }],
  ['Music controls', /Volume Up is marked as broken/, { volume_up: BROKEN, volume_down: BROKEN }, {}],
  ['Swap Back and Recents', /Recents isn’t detectable/, { keyDetection: { recents: 'undetectable' } }, {}],
])('%s is disabled with the reason %s', async (name, reason, fields, status) => {
  await renderApp({ config: createConfig(fields), status });

  expect(getButton(name)).toBeDisabled();
  expect(getButton(name)).toHaveTextContent(reason);
});

describe('a preset that applies in part', () => {
  test('does not say "All set"', async () => {
    await applyPreset('music', REPAIRED_BACK);

    expect(screen.queryByText(/All set/)).toBeNull();
  });

  test('highlights only the key that it set', async () => {
    await applyPreset('music', REPAIRED_BACK);

    const { buttonIds } = screen.UNSAFE_getAllByType(PhoneIllustration).at(-1).props;
    expect(new Set(buttonIds)).toEqual(new Set(['volume_up']));
  });

  test.each([
    ['That gesture replaces a broken button', REPAIRED_BACK, {}],
    ['Volume Down is marked as broken', { volume_down: BROKEN }, {}],
    ['Needs Android 8 or later', {}, { apiLevel: 25 }],
  ])('gives the reason "%s" for what it left out', async (reason, fields, status) => {
    await applyPreset('music', fields, status);

    expect(screen.getAllByText(reason)).toHaveLength(2);
  });
});

describe('Music controls', () => {
  test('asks before it overrides a repair', async () => {
    await openPreset('music', REPAIRED_BACK);
    await pressElement(getSwitch('Replace what I set up'));

    await pressButtons('Apply');

    expect(getHeading('Remove your last Back button?')).toBeOnTheScreen();
  });

  test('leads to the screen-off check once it is applied', async () => {
    await applyPreset('music');

    await pressButtons(/Check it with the screen off/);

    expect(getHeading('Screen-off check')).toBeOnTheScreen();
  });

  test('offers no screen-off check below API 26', async () => {
    await applyPreset('music', {}, { apiLevel: 25 });

    expect(queryButton(/Check it with the screen off/)).toBeNull();
  });
});

test('both volume keys together come with the note about the accessibility shortcut', async () => {
  await openPreset('flashlight', { volume_up: { long: 'search' }, volume_down: { long: 'search' } });

  expect(screen.getByText(/accessibility shortcut can take both volume keys/)).toBeOnTheScreen();
});

describe('Swap Back and Recents', () => {
  const openWithUncheckedRecents = () => openPreset('swap', { keyDetection: { back: 'detected' } });

  test('cannot be applied to an unchecked button', async () => {
    await openWithUncheckedRecents();

    expect(queryButton('Apply')).toBeNull();
  });

  test('can be applied after the check', async () => {
    const services = await openWithUncheckedRecents();
    await pressButtons('Check Recents');
    await runAndSettle(() => services.remapService.emitKeyDown('recents'));

    await pressButtons('Continue', 'Apply');

    expect(getStoredButtons(services).recents.single.actionType).toBe('back');
  });

  test('is ruled out by a failed check', async () => {
    const { remapService } = await openWithUncheckedRecents();
    await pressButtons('Check Recents');
    await runAndSettle(() => remapService.emitSystemNavigation('recents'));

    await pressButtons('Close');

    expect(screen.getByText('Not possible on this phone')).toBeOnTheScreen();
  });

  test('keeps Undo while the new Back is tried', async () => {
    await renderApp({ config: createConfig({ keyDetection: { back: 'detected', recents: 'detected' } }) });
    await pressButtons('Swap Back and Recents', 'Apply');

    await pressSystemBack();

    expect(getButton('Undo')).toBeOnTheScreen();
  });
});

test('Headset controls asks for a missing headset instead of saying "All set"', async () => {
  await applyPreset('headset', {}, { isHeadsetConnected: false });

  expect(screen.getByText('Saved. Connect a wired or USB headset to try it.')).toBeOnTheScreen();
});

test('a preset that is set up on a chord shows the icon of chords', async () => {
  await openPreset('flashlight', { chords: [createChord(['volume_up', 'volume_down'], 'flashlight')] });

  expect(screen.UNSAFE_getByType(AssignmentRow).findByType(RowIcon).props.icon).toBe(CHORD_ICON);
});
