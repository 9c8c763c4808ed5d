import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { WebSocketServer } from 'ws';
import { buildSimulator } from '../scripts/simulatorBuild.mjs';

const MAIN_CLASS = 'app.rebutton.simulator.LiveSimulatorKt';
// These options shorten the start-up of a JVM that stays almost idle.
const JVM_OPTIONS = ['-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1'];
const SOCKET_PATH = '/simulator';
// A browser lets any website open a WebSocket to loopback.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const sendEvent = (socket, eventName, payload) => socket.send(JSON.stringify({ eventName, payload }));
const reportFailure = (socket, message) => sendEvent(socket, 'simulator:failure', { message });

function startSimulator(classpath, socket) {
  const simulator = spawn('java', [...JVM_OPTIONS, '-cp', classpath, MAIN_CLASS], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  simulator.on('error', (error) => reportFailure(socket, `Java could not be started: ${error.message}`));
  simulator.on('exit', (code, signal) => {
    reportFailure(socket, `The simulator exited with ${signal ?? `status ${code}`}.`);
  });
  simulator.stdin.on('error', (error) => reportFailure(socket, `The simulator's input failed: ${error.message}`));
  createInterface({ input: simulator.stdout }).on('line', (line) => sendEvent(socket, 'simulator:output', { line }));
  // The simulator exits when its input closes, which also happens if this process is killed.
  socket.once('close', () => simulator.stdin.end());
  return simulator;
}

function servePage(socket, getBuildResult) {
  let simulator;
  socket.on('message', async (message) => {
    const { eventName, payload } = JSON.parse(message);
    if (eventName === 'simulator:input') return simulator.stdin.write(`${payload.line}\n`);

    const { classpath, error } = await getBuildResult();
    if (error) reportFailure(socket, error.message);
    else if (socket.readyState === socket.OPEN) simulator = startSimulator(classpath, socket);
  });
}

/** Runs one JVM simulator for each page that asks for it, and carries its lines over a WebSocket. */
export function createSimulatorPlugin({ shouldBuildAtStart }) {
  function attachToServer({ httpServer, config }) {
    let buildResult;
    function getBuildResult() {
      buildResult ??= buildSimulator().then(
        (classpath) => ({ classpath }),
        (error) => {
          config.logger.error(`The engine is not available, so buttons are not remapped. ${error.message}`);
          return { error };
        },
      );
      return buildResult;
    }
    if (shouldBuildAtStart) getBuildResult();

    const sockets = new WebSocketServer({
      noServer: true,
      verifyClient: ({ origin }) => LOOPBACK_ORIGIN_PATTERN.test(origin),
    });
    httpServer.on('upgrade', (request, stream, head) => {
      // Vite's own WebSocket shares the server.
      if (request.url !== SOCKET_PATH) return;
      sockets.handleUpgrade(request, stream, head, (socket) => servePage(socket, getBuildResult));
    });
  }

  return { name: 'rebutton:simulator', configureServer: attachToServer, configurePreviewServer: attachToServer };
}
