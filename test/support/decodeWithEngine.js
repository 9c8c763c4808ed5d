import { execFileSync } from 'node:child_process';

import { buildSimulator } from './liveSimulator';

/** Decodes `texts` with the real engine in one JVM. Returns { behavior, remappedButtonIds }, or null, for each. */
export function decodeWithEngine(texts) {
  const args = ['-XX:TieredStopAtLevel=1', '-cp', buildSimulator(), 'app.rebutton.simulator.PrintConfigurationsKt'];
  const output = execFileSync('java', args, {
    input: texts.map((text) => `${JSON.stringify(text)}\n`).join(''),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
