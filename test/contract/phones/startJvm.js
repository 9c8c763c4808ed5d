import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildSimulator } from '../../support/liveSimulator';

// Built on import, because a first build can outlast the timeout of a test.
const classpath = buildSimulator();

/** Starts `mainClass` of the simulator build, and calls `onLine` with each line of its output. */
export function startJvm(mainClass, onLine) {
  const child = spawn('java', ['-XX:TieredStopAtLevel=1', '-cp', classpath, mainClass], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = new Promise((resolve) => child.on('close', resolve));
  createInterface({ input: child.stdout }).on('line', onLine);
  return {
    exit,
    writeLine: (line) => child.stdin.write(`${line}\n`),
    /** Both simulators exit at the end of their input. */
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
