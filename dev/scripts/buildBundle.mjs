import { execFile } from 'node:child_process';
import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundle');
const BUNDLE_FILE = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const BYTECODE_FILE = path.join(OUTPUT_DIRECTORY, 'index.android.hbc');
const HERMESC_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, args) {
  return execFileAsync(file, args, { cwd: PROJECT_DIRECTORY, maxBuffer: Infinity });
}

/** Builds the release bundle and its Hermes bytecode with the options of React Native's Gradle plugin. */
export async function buildBundle() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_FILE}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'res')}`,
  ]);
  const hermesc = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_PLATFORM[process.platform],
  );
  // -output-source-map moves the debug information out of the bytecode.
  await runCommand(hermesc, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', BYTECODE_FILE, BUNDLE_FILE]);
  const { size: bytecodeBytes } = await stat(BYTECODE_FILE);
  return { bytecodeBytes };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { bytecodeBytes } = await buildBundle();
  console.log(`Hermes bytecode: ${bytecodeBytes.toLocaleString('en-US')} bytes`);
}
