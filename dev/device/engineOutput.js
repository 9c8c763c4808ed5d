import { applyAction } from './actionEffects';
import { appendLog } from './deviceStore';
import { showActionFailure } from './notifications';
import { applySystemKey } from './systemKeys';

/** These lines are logged, and their handlers take the fields. */
const EFFECT_HANDLERS = {
  pass: applySystemKey,
  run: applyAction,
  fail: ({ store }, actionType, reason) => showActionFailure(store, actionType, reason),
  vibrate: ({ store }) => store.setState((state) => ({ vibrationCount: state.vibrationCount + 1 })),
  detect: ({ events }, buttonId) => events.emit('keyDetection', buttonId),
  report: ({ store, events }, buttonId, gesture, durationMs, keyDownTimeMs) =>
    events.emit('press', {
      buttonId,
      gesture,
      durationMs: Number(durationMs),
      foregroundPackage: store.getState().foregroundPackage,
      timestamp: Number(keyDownTimeMs),
    }),
  session: ({ store }, value) => store.setState({ isSessionOn: value === 'on' }),
};

const emitResponse = ({ events }, token) => events.emit(`response ${token}`);

/** These lines carry one JSON value. */
const PAYLOAD_HANDLERS = {
  learn: ({ events }, learningEvent) => events.emit('keyLearning', learningEvent),
  screen_off_check: ({ store }, screenOffCheck) => store.setState({ screenOffCheck }),
  activity: ({ store }, recentActivity) => store.setState({ recentActivity }),
  idle: emitResponse,
  stepped: emitResponse,
};

/** Applies one `TIME KIND FIELD...` line of the simulator to the device. An `error` is only logged. */
export function handleOutputLine(device, line) {
  const [, kind, ...fields] = line.split(' ');
  if (PAYLOAD_HANDLERS[kind]) {
    PAYLOAD_HANDLERS[kind](device, JSON.parse(fields.join(' ')));
  } else {
    appendLog(device.store, [kind, ...fields].join(' '));
    EFFECT_HANDLERS[kind]?.(device, ...fields);
  }
}
