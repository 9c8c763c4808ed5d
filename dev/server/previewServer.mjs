import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, mergeConfig, preview } from 'vite';
import { createSimulatorPlugin } from './simulatorPlugin.mjs';
import { productionConfig, viteConfig } from './viteConfig.mjs';

const HOST = '127.0.0.1';
// A server takes the next free port, so several can run beside `npm run dev`.
const DEFAULT_PORT = 5273;

function getLocation({ httpServer }) {
  const { address, port } = httpServer.address();
  return { address, url: `http://localhost:${port}/` };
}

/**
 * Serves the preview's sources on loopback, at `port` or at the next free port after it. An interactive server watches
 * the files, and builds the engine before a page asks for it.
 */
export async function startPreviewServer({ port = DEFAULT_PORT, isInteractive = false } = {}) {
  const server = await createServer({
    ...mergeConfig(viteConfig, { plugins: [createSimulatorPlugin({ shouldBuildAtStart: isInteractive })] }),
    server: { host: HOST, port, watch: isInteractive ? {} : null },
  });
  await server.listen();
  return { ...getLocation(server), close: () => server.close() };
}

/** Like startPreviewServer, but serves a production bundle, which a page loads with a few requests instead of 300. */
export async function startProductionServer() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rebutton-preview-'));
  const config = mergeConfig(productionConfig, {
    plugins: [createSimulatorPlugin({ shouldBuildAtStart: false })],
    build: { outDir: outputDirectory },
    preview: { host: HOST, port: DEFAULT_PORT },
  });
  await build(config);
  const server = await preview(config);

  async function close() {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }

  return { ...getLocation(server), close };
}
