// Builds the engine and the preview once, so that end-to-end files which start together do not each do it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startProductionServer } from '../server/previewServer.mjs';
import { buildSimulator } from './simulatorBuild.mjs';

await buildSimulator();
const server = await startProductionServer();
const testRunner = spawn(process.execPath, ['--test', '--test-reporter=spec', ...process.argv.slice(2)], {
  env: { ...process.env, PREVIEW_URL: server.url },
  stdio: 'inherit',
});
const [exitStatus] = await once(testRunner, 'exit');
await server.close();
process.exitCode = exitStatus ?? 1;
