import { test } from 'node:test';
import {
  answerDialog,
  clickButtons,
  clickChoice,
  findControl,
  findDialog,
  findPickerCloseButton,
  waitForText,
} from '../../dev/browser/appSteps.mjs';
import { createBinding } from '../../dev/browser/configText.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { createOnboardedOptions, WITH_ANIMATIONS } from './sessionOptions.mjs';

const openSession = setUpHarness();

const LAYOUTS = {
  'on a small phone': { width: 320, height: 640 },
  'at 200% text': { width: 360, height: 740, deviceState: { fontScale: 2 } },
  'in landscape': { width: 844, height: 390 },
};
const NO_ENGINE = { shouldStartEngine: false };

/**
 * Playwright calls an element visible even if it is outside the viewport, clipped or covered, and scrolls to it before
 * a click. This waits until a finger could reach both its top and its bottom edge.
 */
async function waitUntilOnScreen(locator) {
  const element = await locator.elementHandle();
  const frame = await element.ownerFrame();
  await frame.waitForFunction((target) => {
    const { top, bottom, left, width } = target.getBoundingClientRect();
    const isReachable = (y) => target.contains(target.ownerDocument.elementFromPoint(left + width / 2, y));
    return isReachable(top + 1) && isReachable(bottom - 1);
  }, element);
}

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  test(`"Agree and open settings" is in view ${layoutName}`, async (t) => {
    const session = await openSession(t, { ...layout, ...NO_ENGINE });

    await waitUntilOnScreen(findControl(session, 'button', 'Agree and open settings'));
  });

  test(`from a button's page ${layoutName}`, async (t) => {
    const buttons = { volume_up: { double: createBinding('flashlight') } };
    const session = await openSession(
      t,
      createOnboardedOptions({ buttons, ...layout, ...NO_ENGINE, ...WITH_ANIMATIONS }),
    );
    await clickButtons(session, 'Volume Up');

    await t.test('the buttons of a dialog are in view', async () => {
      await clickButtons(session, 'Reset to default');

      await waitUntilOnScreen(findDialog(session).getByRole('button', { name: 'Reset' }));
      await waitUntilOnScreen(findDialog(session).getByRole('button', { name: 'Cancel' }));
      await answerDialog(session, 'Cancel');
    });

    await t.test('the sheet is in view from its header to its last action', async () => {
      await clickButtons(session, 'Single tap');

      await waitUntilOnScreen(findPickerCloseButton(session));
      await findControl(session, 'radio', 'Default').hover();
      await session.page.mouse.wheel(0, 10_000);
      await waitUntilOnScreen(findControl(session, 'radio', 'Send a broadcast'));
    });

    await t.test('both volume directions are in view', async () => {
      await clickChoice(session, 'Change volume');

      await waitUntilOnScreen(findControl(session, 'radio', 'Up'));
      await waitUntilOnScreen(findControl(session, 'radio', 'Down'));
    });
  });
}

test('the Action Picker opens with the current action in view', async (t) => {
  const buttons = { volume_up: { long: createBinding('assistant') } };
  const session = await openSession(t, createOnboardedOptions({ buttons, ...NO_ENGINE, ...WITH_ANIMATIONS }));

  await clickButtons(session, 'Volume Up', 'Long press');

  await waitUntilOnScreen(findControl(session, 'radio', 'Assistant'));
});

test('a notification shows the permission that it asks for on a small phone', async (t) => {
  const buttons = { volume_down: { single: createBinding('rotation_toggle') } };
  const deviceState = { notifications: true };
  const session = await openSession(
    t,
    createOnboardedOptions({ buttons, deviceState, ...LAYOUTS['on a small phone'] }),
  );
  await session.tapButton('volume_down');

  await session.panel.getByRole('button', { name: 'Tap to allow changing system settings' }).click();

  await waitUntilOnScreen(findControl(session, 'button', 'Allow System settings'));
});

test("the app follows the browser's locale", async (t) => {
  const session = await openSession(t, createOnboardedOptions({ locale: 'de-DE', ...NO_ENGINE }));

  await waitForText(session, 'Neubelegung ist an');
});
