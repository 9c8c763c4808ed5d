import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildSimulator } from '../scripts/simulatorBuild.mjs';

const MAIN_CLASS = 'app.rebutton.simulator.LiveSimulatorKt';
// These options shorten the start-up of a JVM that stays almost idle.
const JVM_OPTIONS = ['-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1'];

function startSimulator(classpath, client) {
  const reportFailure = (message) => client.send('simulator:failure', { message });
  const simulator = spawn('java', [...JVM_OPTIONS, '-cp', classpath, MAIN_CLASS], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  simulator.on('error', (error) => reportFailure(`Java could not be started: ${error.message}`));
  simulator.on('exit', (code, signal) => reportFailure(`The simulator exited with ${signal ?? `status ${code}`}.`));
  simulator.stdin.on('error', (error) => reportFailure(`The simulator's input failed: ${error.message}`));
  createInterface({ input: simulator.stdout }).on('line', (line) => client.send('simulator:output', { line }));
  return simulator;
}

/** Runs one JVM simulator for each connected page, and carries its lines over Vite's WebSocket. */
export function createSimulatorPlugin({ shouldBuildAtStart }) {
  const simulatorsByClient = new Map();

  function stopSimulator(client) {
    // The simulator exits when its input closes, which also happens if this process is killed.
    simulatorsByClient.get(client)?.stdin.end();
    simulatorsByClient.delete(client);
  }

  return {
    name: 'rebutton:simulator',
    configureServer({ ws, config }) {
      let buildResult;
      function buildOnce() {
        buildResult ??= buildSimulator().then(
          (classpath) => ({ classpath }),
          (error) => {
            config.logger.error(`The engine is not available, so buttons are not remapped. ${error.message}`);
            return { error };
          },
        );
        return buildResult;
      }
      if (shouldBuildAtStart) buildOnce();

      ws.on('simulator:start', async (_payload, client) => {
        const { classpath, error } = await buildOnce();
        if (error) {
          client.send('simulator:failure', { message: error.message });
        } else if (ws.clients.has(client)) {
          simulatorsByClient.set(client, startSimulator(classpath, client));
          client.socket.once('close', () => stopSimulator(client));
        }
      });
      ws.on('simulator:input', ({ line }, client) => simulatorsByClient.get(client)?.stdin.write(`${line}\n`));
    },
  };
}
