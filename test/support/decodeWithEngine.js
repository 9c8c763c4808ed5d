import { execFileSync } from 'node:child_process';

import { buildSimulator } from './liveSimulator';

/** Decodes `texts` with the real engine in one JVM. Returns { behavior, remappedButtonIds }, or null, for each. */
export function decodeWithEngine(texts) {
  const output = execFileSync('java', ['-cp', buildSimulator(), 'app.rebutton.simulator.PrintConfigurationsKt'], {
    input: texts.map((text) => `${JSON.stringify(text)}\n`).join(''),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
