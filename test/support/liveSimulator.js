import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const BUILD_MODULE_URL = pathToFileURL(path.join(__dirname, '../../dev/scripts/simulatorBuild.mjs'));

// Jest's CommonJS loader cannot import the ES module, so a child process runs it.
function buildSimulator() {
  const script = `process.stdout.write(await (await import(process.argv[1])).buildSimulator())`;
  const args = ['--input-type=module', '--eval', script, BUILD_MODULE_URL.href];
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

/** Sends `inputLines` to the real engine in one JVM, and returns its output as { timeMs, text }. */
export function runLiveSimulator(inputLines) {
  const output = execFileSync('java', ['-cp', buildSimulator(), 'app.rebutton.simulator.LiveSimulatorKt'], {
    input: `${inputLines.join('\n')}\n`,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const [, ...outputLines] = output.trimEnd().split('\n');
  return outputLines.map((line) => ({ timeMs: parseInt(line, 10), text: line.slice(line.indexOf(' ') + 1) }));
}
