// Runs the engine's tests on the classes of the simulator build, so that `npm test` compiles the engine only once.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { POM_FILE } from './mavenBuild.mjs';
import { buildSimulator } from './simulatorBuild.mjs';

const GOALS = ['resources:testResources', 'kotlin:test-compile', 'surefire:test'];

const [classesDirectory] = (await buildSimulator()).split(path.delimiter);
const args = ['-B', '-f', POM_FILE, `-Dclasses.directory=${classesDirectory}`, ...GOALS, ...process.argv.slice(2)];
process.exitCode = spawnSync('mvn', args, { stdio: 'inherit' }).status ?? 1;
