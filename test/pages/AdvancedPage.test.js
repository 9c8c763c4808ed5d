import { fireEvent, screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/utils/configuration/backupFile';
import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { readFixture } from '../support/fixtures';
import { renderAppWith, renderTab, runAndSettle } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getSwitch,
  openTab,
  pressButtons,
  pressElement,
  queryButton,
} from '../support/userActions';

const openAdvanced = (options) => renderTab('Advanced', options);

// The native view has no role that the test renderer knows.
const getSlider = () => screen.getByLabelText('Long press');

function emitSliderEvent(eventName, value) {
  return runAndSettle(() => fireEvent(getSlider(), `onRNCSlider${eventName}`, { nativeEvent: { value } }));
}

describe('a slider', () => {
  test.each([
    ['Long press', { minimumValue: 200, maximumValue: 2000, step: 50, value: 500 }],
    ['Double tap', { minimumValue: 100, maximumValue: 1000, step: 50, value: 300 }],
  ])('for %s has its limits', async (label, expectedProps) => {
    await openAdvanced();

    expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
  });

  test('follows a drag, and saves once, on release', async () => {
    const { configStore } = await openAdvanced();
    await emitSliderEvent('SlidingStart', 500);
    await emitSliderEvent('ValueChange', 900);
    await emitSliderEvent('ValueChange', 2000);
    expect(getSlider()).toHaveAccessibilityValue({ text: '2000 ms' });
    expect(configStore.savedTexts).toEqual([]);

    await emitSliderEvent('SlidingComplete', 2000);

    expect(configStore.savedTexts.map((text) => JSON.parse(text).settings.longPressMs)).toEqual([2000]);
  });

  test('saves a TalkBack step, which has no drag events', async () => {
    const { configStore } = await openAdvanced();

    await emitSliderEvent('ValueChange', 550);

    expect(configStore.getStoredConfig().settings.longPressMs).toBe(550);
  });

  test('returns to the stored value when the save fails', async () => {
    const { configStore } = await openAdvanced();
    configStore.failingMethods.add('save');

    await emitSliderEvent('ValueChange', 550);

    expect(getSlider()).toHaveAccessibilityValue({ text: '500 ms' });
  });
});

test.each([
  ['Pause in camera', { pauseInCamera: false }],
  ['Pause during calls', { pauseOnCall: false }],
  ['Vibrate', { vibrationEnabled: false }],
  ['Usage and crash reporting', { telemetryOptIn: true }],
])('the switch %s stores %j', async (name, settings) => {
  const { configStore } = await openAdvanced();

  await pressElement(getSwitch(name));

  expect(configStore.getStoredConfig()).toEqual(createConfig({ settings }));
});

test('a switch returns to the stored state when the save fails', async () => {
  const { configStore } = await openAdvanced();
  configStore.failingMethods.add('save');

  await pressElement(getSwitch('Pause in camera'));

  expect(getSwitch('Pause in camera')).toBeChecked();
});

test.each([
  [/None/, []],
  [/1 app(?!s)/, ['a.a']],
  [/3 apps/, ['a.a', 'a.b', 'a.c']],
])('the count of excluded apps matches %s', async (text, excludedPackages) => {
  await openAdvanced({ config: createConfig({ settings: { excludedPackages } }) });

  expect(getButton('Excluded apps')).toHaveTextContent(text);
});

test('Save a backup writes the configuration to a file', async () => {
  const config = createConfig({ back: { long: 'search' } });
  const { backupService } = await openAdvanced({ config });

  await pressButtons('Save a backup');

  expect(backupService.savedFiles).toEqual([
    { fileName: expect.stringMatching(/\.json$/), text: serializeBackup(config) },
  ]);
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

test('Recent activity opens its page', async () => {
  await openAdvanced();

  await pressButtons('Recent activity');

  expect(getHeading('Recent activity')).toBeOnTheScreen();
});

describe('damaged settings', () => {
  const DAMAGED_TEXT = readFixture('damaged-config/timing-off-step.json');

  async function startWithText(text) {
    const services = createFakeServices();
    services.configStore.text = text;
    return renderAppWith(services);
  }

  test.each([
    [DAMAGED_TEXT, /^Some settings were damaged, so Rebutton reset only those/],
    ['{"settings":', /^Your settings were damaged, so Rebutton reset them to the defaults/],
  ])('are announced with their extent (%#)', async (text, expectedMessage) => {
    await startWithText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('have no rows while there are none', async () => {
    await openAdvanced();

    expect(queryButton('Save the original')).toBeNull();
  });

  test('can be saved as a file, unchanged', async () => {
    const { backupService } = await startWithText(DAMAGED_TEXT);
    await openTab('Advanced');

    await pressButtons('Save the original');

    expect(backupService.savedFiles).toEqual([
      { fileName: expect.stringMatching(/^rebutton-damaged-settings-/), text: DAMAGED_TEXT },
    ]);
  });

  test('can be discarded', async () => {
    const { configStore } = await startWithText(DAMAGED_TEXT);
    await openTab('Advanced');

    await pressButtons('Discard the original', 'Discard');

    expect([configStore.rejectedText, queryButton('Save the original')]).toEqual([null, null]);
  });
});
