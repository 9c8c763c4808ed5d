import { startPreviewServer } from '../server/previewServer.mjs';
import { createPagePool } from './createPagePool.mjs';
import { launchChromium } from './launchChromium.mjs';
import { openSession } from './openSession.mjs';

// The server takes the next free port, so several harnesses can run beside `npm run dev`.
const FIRST_PORT = 5273;

/** Starts the preview and Chromium. See docs/preview.md. */
export async function startHarness({ shouldReusePages = false, isProduction = false } = {}) {
  const browser = await launchChromium();
  const server = await startPreviewServer({ port: FIRST_PORT, isProduction });
  const acquirePage = createPagePool(browser, { shouldReusePages });
  return {
    openSession: (options) => openSession(acquirePage, server.url, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
