import { createServer, mergeConfig } from 'vite';
import { createSimulatorPlugin } from './simulatorPlugin.mjs';
import { productionOverrides, viteConfig } from './viteConfig.mjs';

/**
 * Serves the preview on loopback, at `port` or at the next free port after it. An interactive server watches the
 * files, and builds the engine before a page asks for it.
 */
export async function startPreviewServer({ port, isInteractive = false, isProduction = false }) {
  const server = await createServer({
    ...mergeConfig(viteConfig, {
      plugins: [createSimulatorPlugin({ shouldBuildAtStart: isInteractive })],
      ...(isProduction && productionOverrides),
    }),
    server: { host: '127.0.0.1', port, watch: isInteractive ? {} : null },
  });
  await server.listen();
  const { address, port: boundPort } = server.httpServer.address();
  return { address, url: `http://localhost:${boundPort}/`, close: () => server.close() };
}
