import fc from 'fast-check';
import { createTelemetry, MAX_QUEUED_EVENTS } from '../../src/api/telemetry';
import { createRejectingMethod, installNativeModule, waitForPendingPromises } from './nativeFakes';

const PACKAGE_NAME = 'com.example.bank';

function setUpTelemetry({ isEnabled = true } = {}) {
  let storedText = null;
  const nativeModule = installNativeModule('RebuttonTelemetry', {
    readQueue: async () => storedText,
    writeQueue: jest.fn(async (text) => {
      storedText = text;
    }),
  });
  const telemetry = createTelemetry();
  if (isEnabled) telemetry.setEnabled(true);

  async function readEvents() {
    await waitForPendingPromises();
    return storedText?.split('\n').map((line) => JSON.parse(line)) ?? [];
  }
  return { telemetry, nativeModule, readEvents };
}

test('queues an event with its enumerated properties', async () => {
  const { telemetry, readEvents } = setUpTelemetry();
  const properties = { buttonId: 'volume_up', gesture: 'long', actionType: 'launch_app' };

  telemetry.recordEvent('binding_saved', properties);

  expect(await readEvents()).toEqual([{ name: 'binding_saved', properties, timestamp: expect.any(Number) }]);
});

test('an event about a learned key omits its ID', async () => {
  const { telemetry, readEvents } = setUpTelemetry();

  telemetry.recordEvent('button_reset', { buttonId: 'key_1015' });

  expect(await readEvents()).toEqual([{ name: 'button_reset', properties: {}, timestamp: expect.any(Number) }]);
});

test('queues nothing without the opt-in', async () => {
  const { telemetry, readEvents } = setUpTelemetry({ isEnabled: false });

  telemetry.recordEvent('backup_saved');
  telemetry.recordCrash(new Error('failed'));

  expect(await readEvents()).toEqual([]);
});

test('an opt-out deletes the queue, including an event that is still being written', async () => {
  const { telemetry, readEvents } = setUpTelemetry();
  telemetry.recordEvent('backup_saved');
  await waitForPendingPromises();

  telemetry.recordEvent('backup_restored');
  telemetry.setEnabled(false);

  expect(await readEvents()).toEqual([]);
});

test('a full queue drops its oldest event', async () => {
  const { telemetry, readEvents } = setUpTelemetry();

  telemetry.recordEvent('config_reset');
  for (let index = 0; index < MAX_QUEUED_EVENTS; index++) telemetry.recordEvent('backup_saved');

  expect((await readEvents()).map(({ name }) => name)).toEqual(Array(MAX_QUEUED_EVENTS).fill('backup_saved'));
});

test('a failed write drops only its own event', async () => {
  const { telemetry, nativeModule, readEvents } = setUpTelemetry();
  nativeModule.writeQueue.mockImplementationOnce(createRejectingMethod('failed'));

  telemetry.recordEvent('backup_saved');
  telemetry.recordEvent('backup_restored');

  expect(await readEvents()).toMatchObject([{ name: 'backup_restored' }]);
});

test('no package name reaches the queue as an event name, a key or a value', async () => {
  const names = fc.constantFrom('binding_saved', 'button_reset', 'backup_saved', 'crash', 'constructor', PACKAGE_NAME);
  const keys = fc.constantFrom('buttonId', 'gesture', 'actionType', 'errorName', 'param', PACKAGE_NAME);
  const values = fc.constantFrom('back', 'long', PACKAGE_NAME, [PACKAGE_NAME], { packageName: PACKAGE_NAME });

  const property = fc.asyncProperty(names, fc.dictionary(keys, values), async (name, properties) => {
    const { telemetry, readEvents } = setUpTelemetry();
    telemetry.recordEvent(name, properties);
    expect(JSON.stringify(await readEvents())).not.toContain(PACKAGE_NAME);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['its message', new TypeError(`Cannot launch ${PACKAGE_NAME}`), { errorName: 'TypeError' }],
  ['its name', Object.assign(new Error('failed'), { name: PACKAGE_NAME }), {}],
  ['a thrown string', PACKAGE_NAME, {}],
])('a crash record omits a package name in %s', async (_, error, properties) => {
  const { telemetry, readEvents } = setUpTelemetry();

  telemetry.recordCrash(error);

  expect(await readEvents()).toEqual([{ name: 'crash', properties, timestamp: expect.any(Number) }]);
});
