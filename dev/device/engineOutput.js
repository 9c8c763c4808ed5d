import { applyAction, applySystemKey } from './actionEffects';
import { appendLog } from './deviceStore';
import { showActionFailure } from './notifications';

const OUTPUT_HANDLERS = {
  pass: applySystemKey,
  run: applyAction,
  fail: ({ store }, actionType, reason) => showActionFailure(store, actionType, reason),
  vibrate: ({ store }) => store.setState((state) => ({ vibrationCount: state.vibrationCount + 1 })),
  detect: ({ events }, buttonId) => events.emit('keyDetection', buttonId),
  idle: ({ events }, token) => events.emit(`idle ${token}`),
  report: ({ store, events }, buttonId, gesture, durationMs, keyDownTimeMs) =>
    events.emit('press', {
      buttonId,
      gesture,
      durationMs: Number(durationMs),
      foregroundPackage: store.getState().foregroundPackage,
      timestamp: Number(keyDownTimeMs),
    }),
};

/** Logs one `TIME KIND FIELD...` line of the simulator and applies it to the device. An `error` is only logged. */
export function handleOutputLine(device, line) {
  const [, kind, ...fields] = line.split(' ');
  if (kind !== 'idle') appendLog(device.store, [kind, ...fields].join(' '));
  OUTPUT_HANDLERS[kind]?.(device, ...fields);
}
