import { createDevice } from '../../../dev/device/createDevice';
import { createEventEmitter } from '../../../dev/device/createEventEmitter';
import { LAUNCHER_PACKAGE } from '../../../dev/device/deviceStore';
import { createServices } from '../../../dev/services/createServices';
import { startJvm } from './startJvm';

/** The preview's stand-ins on its simulated phone. The first key press starts the JVM, which most tests do without. */
export function createPreviewPhone() {
  const simulatorEvents = createEventEmitter();
  let jvm = null;
  const device = createDevice({
    on: simulatorEvents.subscribe,
    send: (eventName, payload) => eventName === 'simulator:input' && jvm.writeLine(payload.line),
  });
  const { store, events } = device;
  store.setState({
    accessibility: 'running',
    deviceAdmin: true,
    notificationPolicy: true,
    notifications: true,
    writeSettings: true,
    isHeadsetConnected: true,
  });

  async function tapKey(keyName, state = {}) {
    jvm ??= startJvm('app.rebutton.simulator.LiveSimulatorKt', (line) => {
      simulatorEvents.emit('simulator:output', { line });
    });
    store.setState(state);
    await device.waitUntilIdle();
    await device.sendKeySequence([
      { keyEvent: 'key_down', buttonId: keyName },
      { keyEvent: 'key_up', buttonId: keyName, delayMs: 50 },
    ]);
    await device.waitUntilIdle();
  }

  return {
    services: createServices(device),
    tapButton: tapKey,
    tapUnnamedKey: () => tapKey('extra_key'),
    tapShutter: () => tapKey('shutter'),
    tapOnScreenHome: () => tapKey('home', { doNavigationKeysReachService: false }),
    tapVolumeUpScreenOff: () => tapKey('volume_up', { isPlaying: true, isScreenOn: false }),
    tapTile() {
      store.setState(({ mappingEnabled }) => ({ mappingEnabled: mappingEnabled === false }));
      events.emit('configChange');
    },
    pauseActivity: () => store.setState({ foregroundPackage: LAUNCHER_PACKAGE }),
    revokePermission: (permissionId) => store.setState({ [permissionId]: false }),
    close: () => jvm?.stop(),
  };
}
