import { NativeModules } from 'react-native';
import { ACTION_TYPES } from '../utils/configuration/actionCatalog';
import { BUTTON_IDS, GESTURES } from '../utils/configuration/buttons';
import { toResult } from './toResult';

export const MAX_QUEUED_EVENTS = 200;

const STANDARD_ERROR_NAMES = ['Error', 'RangeError', 'ReferenceError', 'SyntaxError', 'TypeError', 'URIError'];

// Every queued string comes from this table, so free text such as a package name cannot reach the queue.
const ALLOWED_VALUES_BY_EVENT = new Map([
  ['binding_saved', { buttonId: BUTTON_IDS, gesture: GESTURES, actionType: ACTION_TYPES }],
  ['button_reset', { buttonId: BUTTON_IDS }],
  ['backup_saved', {}],
  ['backup_restored', {}],
  ['config_reset', {}],
  ['crash', { errorName: STANDARD_ERROR_NAMES }],
]);

function selectAllowedProperties(properties, allowedValuesByKey) {
  const allowedKeys = Object.keys(allowedValuesByKey).filter((key) =>
    allowedValuesByKey[key].includes(properties[key]),
  );
  return Object.fromEntries(allowedKeys.map((key) => [key, properties[key]]));
}

/** Keeps the latest events on the phone, one JSON object a line. Nothing sends them anywhere. */
export function createTelemetry() {
  const { RebuttonTelemetry } = NativeModules;
  let isEnabled = false;
  let lastWrite = Promise.resolve();

  // Writes run in call order, so none can restore the queue after an opt-out. A failed write drops its event.
  function enqueueWrite(write) {
    lastWrite = toResult(lastWrite.then(write));
  }

  async function appendEvent(event) {
    const text = await RebuttonTelemetry.readQueue();
    const lines = [...(text?.split('\n') ?? []), JSON.stringify(event)];
    await RebuttonTelemetry.writeQueue(lines.slice(-MAX_QUEUED_EVENTS).join('\n'));
  }

  function recordEvent(name, properties = {}) {
    const allowedValuesByKey = ALLOWED_VALUES_BY_EVENT.get(name);
    if (!isEnabled || !allowedValuesByKey) return;
    const event = { name, properties: selectAllowedProperties(properties, allowedValuesByKey), timestamp: Date.now() };
    enqueueWrite(() => appendEvent(event));
  }

  function setEnabled(shouldEnable) {
    isEnabled = shouldEnable;
    if (!shouldEnable) enqueueWrite(() => RebuttonTelemetry.writeQueue(null));
  }

  return { setEnabled, recordEvent, recordCrash: (error) => recordEvent('crash', { errorName: error?.name }) };
}
