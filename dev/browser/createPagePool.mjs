/**
 * Provides pages, each in its own browser context. With `shouldReusePages`, a released page serves the next request
 * for the same context options: its warm HTTP and code caches make a load about three times cheaper.
 */
export function createPagePool(browser, { shouldReusePages }) {
  const idleEntries = [];

  // The viewport and the media features can change in an open page, so they need no new context.
  return async function acquirePage({
    viewport,
    colorScheme = 'light',
    reducedMotion = 'no-preference',
    ...contextOptions
  }) {
    const key = JSON.stringify(contextOptions);
    const idleIndex = idleEntries.findIndex((entry) => entry.key === key);
    const page = idleIndex >= 0 ? idleEntries.splice(idleIndex, 1)[0].page : await browser.newPage(contextOptions);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });

    async function releasePage() {
      if (!shouldReusePages) return page.close();
      // Leaving the preview closes its WebSocket, which stops its simulator.
      await page.goto('about:blank');
      idleEntries.push({ key, page });
    }

    return { page, releasePage };
  };
}
