import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { readdir, readFile, rename } from 'node:fs/promises';
import { constants } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify, stripVTControlCharacters } from 'node:util';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const POM_FILE = path.join(REPOSITORY_DIRECTORY, 'android/engine/pom.xml');
const CACHE_DIRECTORY =
  process.env.ENGINE_BUILD_DIRECTORY || path.join(REPOSITORY_DIRECTORY, 'android/engine/target/builds');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const TERMINATION_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];
const SIGNAL_EXIT_STATUS_BASE = 128;

async function runTool(toolName, command, args, signal) {
  try {
    await promisify(execFile)(command, args, { maxBuffer: MAX_OUTPUT_BYTES, signal, killSignal: 'SIGKILL' });
  } catch (error) {
    const message =
      error.code === 'ENOENT'
        ? `${toolName} is required, but the command "${command}" is not on PATH`
        : `${toolName} failed:\n${stripVTControlCharacters(`${error.stdout}${error.stderr}`)}`;
    throw new Error(message, { cause: error });
  }
}

/** Calls the synchronous `cleanUp` when the process exits, also on a signal, until the returned function is called. */
function addExitHandler(cleanUp) {
  // Without a listener, a signal ends the process with no exit event.
  const exitOnSignal = (signal) => process.exit(SIGNAL_EXIT_STATUS_BASE + constants.signals[signal]);
  process.on('exit', cleanUp);
  TERMINATION_SIGNALS.forEach((signal) => process.on(signal, exitOnSignal));
  return () => {
    process.off('exit', cleanUp);
    TERMINATION_SIGNALS.forEach((signal) => process.off(signal, exitOnSignal));
  };
}

async function listKotlinFiles(directory) {
  const absoluteDirectory = path.join(REPOSITORY_DIRECTORY, directory);
  const names = await readdir(absoluteDirectory, { recursive: true });
  return names.filter((name) => name.endsWith('.kt')).map((name) => path.join(absoluteDirectory, name));
}

async function hashSources(sourceDirectories) {
  const kotlinFiles = (await Promise.all(sourceDirectories.map(listKotlinFiles))).flat().sort();
  const hash = createHash('sha256');
  for (const file of [POM_FILE, ...kotlinFiles]) {
    hash.update(path.relative(REPOSITORY_DIRECTORY, file)).update(await readFile(file));
  }
  return hash.digest('hex').slice(0, 16);
}

// The rename publishes a complete build atomically, so concurrent callers need no lock.
async function compileSources(outputDirectory, mavenArgs) {
  const abortController = new AbortController();
  const removeExitHandler = addExitHandler(discardBuild);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, 'incomplete-'));

  function discardBuild() {
    abortController.abort();
    rmSync(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    const commonArgs = ['-B', '-q', '-f', POM_FILE, `-Doutput.directory=${temporaryDirectory}`];
    const args = [...commonArgs, ...mavenArgs, 'dependency:copy-dependencies'];
    await runTool('Maven', 'mvn', args, abortController.signal);
    await rename(temporaryDirectory, outputDirectory);
  } catch (error) {
    const hasConcurrentBuildFinished = existsSync(outputDirectory);
    if (!hasConcurrentBuildFinished) throw error;
  } finally {
    discardBuild();
    removeExitHandler();
  }
}

/** Runs Maven unless a build of the same sources exists, and resolves to that build's Java classpath. */
export async function buildWithMaven({ name, sourceDirectories, mavenArgs }) {
  await runTool('Java', 'java', ['-version']);
  const outputDirectory = path.join(CACHE_DIRECTORY, `${name}-${await hashSources(sourceDirectories)}`);
  if (!existsSync(outputDirectory)) await compileSources(outputDirectory, mavenArgs);
  return [path.join(outputDirectory, 'classes'), path.join(outputDirectory, 'lib', '*')].join(path.delimiter);
}
