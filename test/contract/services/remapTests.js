import { anyNumber, anyString, CONFIG_TEXT, recordCalls } from './testHelpers';

export function defineCaptureTests(context) {
  test('the Test Pad reports a press', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToPresses');
    context.remapService.setTestPadOpen(true);

    await context.phone.tapButton('volume_up');

    const timing = { durationMs: anyNumber, timestamp: anyNumber };
    expect(calls).toEqual([[{ buttonId: 'volume_up', gesture: 'single', foregroundPackage: anyString, ...timing }]]);
  });

  test('a pause of the activity closes the Test Pad', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToPresses');
    context.remapService.setTestPadOpen(true);

    await context.phone.pauseActivity();
    await context.phone.tapButton('volume_up');

    expect(calls).toEqual([]);
  });

  test.each(['back', 'volume_up'])('a check of Back reports a press of %s', async (buttonId) => {
    const calls = recordCalls(context.remapService, 'subscribeToKeyDetection');
    context.remapService.setKeyDetectionButton('back');

    await context.phone.tapButton(buttonId);

    expect(calls).toEqual([[buttonId]]);
  });

  test('a check reports that the system handled Home', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToSystemNavigation');
    context.remapService.setKeyDetectionButton('home');

    await context.phone.tapOnScreenHome();

    expect(calls).toEqual([['home']]);
  });

  test('system navigation outside a check is not reported', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToSystemNavigation');

    await context.phone.tapOnScreenHome();

    expect(calls).toEqual([]);
  });

  test.each([
    ['a key with code 0 by its scan code', 'tapUnnamedKey', { keyCode: 0, scanCode: anyNumber }, null],
    ['an external key by its device', 'tapShutter', { keyCode: 24, deviceDescriptor: anyString }, anyString],
  ])('learning identifies %s', async (_, operationName, key, deviceName) => {
    const calls = recordCalls(context.remapService, 'subscribeToKeyLearning');
    context.remapService.setKeyLearning(true);

    await context.phone[operationName]();

    expect(calls).toEqual([[{ key, deviceName, buttonId: null, isTypingKey: false }]]);
  });

  test('an unknown key outside learning is not reported', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToKeyLearning');

    await context.phone.tapUnnamedKey();

    expect(calls).toEqual([]);
  });
}

export function defineScreenOffCheckTests(context) {
  const result = { isMediaPlaying: true, hasScreenTurnedOff: true, hasMediaPlayed: true, buttonIds: ['volume_up'] };

  beforeEach(() => context.remapService.setScreenOffCheck(true));

  test('has the keys that arrived after the activity paused', async () => {
    await context.phone.pauseActivity();
    await context.phone.tapVolumeUpScreenOff();

    expect(await context.remapService.getScreenOffCheck()).toEqual({ ok: true, check: { isArmed: true, ...result } });
  });

  test('reports a change', async () => {
    await context.remapService.getScreenOffCheck();
    const calls = recordCalls(context.remapService, 'subscribeToScreenOffCheck');

    await context.phone.tapVolumeUpScreenOff();

    expect(calls).toContainEqual([]);
  });

  test('keeps its result when it is disarmed', async () => {
    await context.phone.tapVolumeUpScreenOff();

    context.remapService.setScreenOffCheck(false);

    expect((await context.remapService.getScreenOffCheck()).check).toEqual({ isArmed: false, ...result });
  });
}

export function defineActivityTests(context) {
  beforeEach(() => context.configStore.save({ text: CONFIG_TEXT }));

  test('lists a press with what it ran', async () => {
    await context.phone.tapButton('volume_up');

    const press = { id: anyNumber, buttonId: 'volume_up', gesture: 'single', timestamp: anyNumber, count: 1 };
    const unusedFields = { secondButtonId: null, direction: null, permissionId: null };
    expect(await context.remapService.listRecentActivity()).toEqual({
      ok: true,
      entries: [{ ...press, outcome: 'ran', actionType: 'next_track', ...unusedFields }],
    });
  });

  test('reports a change', async () => {
    const calls = recordCalls(context.remapService, 'subscribeToActivity');

    await context.phone.tapButton('volume_up');

    expect(calls).toEqual([[]]);
  });
}
