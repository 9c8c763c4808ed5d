import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSimulator } from './simulatorBuild.mjs';

const BUILD_FAILURE_EXIT_STATUS = 1;
const INVALID_INPUT_EXIT_STATUS = 2;

// npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
const callerDirectory = process.env.npm_lifecycle_event === 'replay-timelines' ? process.env.INIT_CWD : process.cwd();

function exitWithError(message, exitStatus) {
  console.error(message);
  process.exit(exitStatus);
}

function readTimelineFile(name) {
  try {
    return { name, text: new TextDecoder().decode(readFileSync(path.resolve(callerDirectory, name))) };
  } catch (error) {
    return exitWithError(`${name}: Cannot read the file (${error.code})`, INVALID_INPUT_EXIT_STATUS);
  }
}

const fileNames = process.argv.slice(2);
if (fileNames.length === 0) exitWithError('Usage: npm run -s replay-timelines -- FILE...', INVALID_INPUT_EXIT_STATUS);

const files = fileNames.map(readTimelineFile);
const classpath = await buildSimulator().catch((error) => exitWithError(error.message, BUILD_FAILURE_EXIT_STATUS));
const { status } = spawnSync('java', ['-cp', classpath, 'app.rebutton.simulator.ReplayTimelinesKt'], {
  input: JSON.stringify(files),
  stdio: ['pipe', 'inherit', 'inherit'],
});
process.exitCode = status ?? BUILD_FAILURE_EXIT_STATUS;
