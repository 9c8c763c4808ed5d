/**
 * Provides pages, each in its own browser context. With `shouldReusePages`, a released page serves the next request
 * for the same context options: its warm HTTP and code caches make a load about three times cheaper.
 */
export function createPagePool(browser, { shouldReusePages }) {
  const idleEntries = [];

  return async function acquirePage(contextOptions) {
    const key = JSON.stringify(contextOptions);
    const idleIndex = idleEntries.findIndex((entry) => entry.key === key);
    const page = idleIndex >= 0 ? idleEntries.splice(idleIndex, 1)[0].page : await browser.newPage(contextOptions);

    async function releasePage() {
      if (!shouldReusePages) return page.close();
      // Leaving the preview closes its WebSocket, which stops its simulator.
      await page.goto('about:blank');
      await page.emulateMedia({ colorScheme: contextOptions.colorScheme ?? 'light' });
      idleEntries.push({ key, page });
    }

    return { page, releasePage };
  };
}
