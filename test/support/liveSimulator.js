import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const BUILD_MODULE_URL = pathToFileURL(path.join(__dirname, '../../dev/scripts/simulatorBuild.mjs'));

// Jest's CommonJS loader cannot import the ES module, so a child process runs it.
export function buildSimulator() {
  const script = `process.stdout.write(await (await import(process.argv[1])).buildSimulator())`;
  const args = ['--input-type=module', '--eval', script, BUILD_MODULE_URL.href];
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}
