import { createPagePool } from './createPagePool.mjs';
import { launchChromium } from './launchChromium.mjs';
import { openSession } from './openSession.mjs';

async function startServer(isProduction) {
  const { startPreviewServer, startProductionServer } = await import('../server/previewServer.mjs');
  return isProduction ? startProductionServer() : startPreviewServer();
}

/** Starts Chromium, and the preview unless `url` names one that runs. See docs/preview.md. */
export async function startHarness({ shouldReusePages = false, isProduction = false, url } = {}) {
  const browser = await launchChromium();
  const server = url ? null : await startServer(isProduction);
  const acquirePage = createPagePool(browser, { shouldReusePages });
  return {
    openSession: (options) => openSession(acquirePage, url ?? server.url, options),
    async close() {
      await browser.close();
      await server?.close();
    },
  };
}
