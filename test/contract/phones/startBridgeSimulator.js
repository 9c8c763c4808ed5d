import { DeviceEventEmitter } from 'react-native';
import { startJvm } from './startJvm';

/** Starts BridgeSimulator.kt, whose events reach DeviceEventEmitter as those of a native module do. */
export function startBridgeSimulator() {
  const pendingCalls = [];
  const jvm = startJvm('app.rebutton.simulator.bridge.BridgeSimulatorKt', (line) => {
    const { eventName, payload, result, error } = JSON.parse(line);
    if (eventName) DeviceEventEmitter.emit(eventName, payload);
    else if (error) pendingCalls.shift().reject(new Error(error));
    else pendingCalls.shift().resolve(result);
  });
  jvm.exit.then((code) => pendingCalls.forEach(({ reject }) => reject(new Error(`The JVM exited with code ${code}`))));

  function callMethod(name, ...args) {
    jvm.writeLine(JSON.stringify([name, ...args]));
    return new Promise((resolve, reject) => pendingCalls.push({ resolve, reject }));
  }

  return { callMethod, stop: jvm.stop };
}
