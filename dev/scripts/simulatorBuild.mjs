import { fileURLToPath } from 'node:url';
import { buildWithMaven } from './mavenBuild.mjs';

export const SIMULATOR_SOURCE_DIRECTORIES = ['android/engine/src/main', 'dev/simulator'];

/** Compiles the engine and the simulator if their sources changed, and resolves to the Java classpath. */
export function buildSimulator() {
  return buildWithMaven({ name: 'simulator', sourceDirectories: SIMULATOR_SOURCE_DIRECTORIES, mavenArgs: ['compile'] });
}

if (process.argv[1] === fileURLToPath(import.meta.url)) console.log(await buildSimulator());
