import { execFileSync } from 'node:child_process';
import path from 'node:path';

const BUILD_SCRIPT = path.join(__dirname, '../../dev/scripts/simulatorBuild.mjs');

/** Returns the simulator's classpath. Jest's CommonJS loader cannot import the ES module, so a child process runs it. */
export function buildSimulator() {
  return execFileSync(process.execPath, [BUILD_SCRIPT], { encoding: 'utf8' }).trimEnd();
}
