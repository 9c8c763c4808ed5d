/* global window, document */
import { createButtonHelpers } from './buttonHelpers.mjs';
import { delaySecondClicks } from './delaySecondClicks.mjs';

// The first load waits for Maven and for Vite's dependency bundling.
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;
// Status 504 is not a failure: Vite sends it when it has bundled the dependencies again, then reloads the page.
const FAILURE_STATUSES = [403, 404, 500];
const PANEL_WIDTH = 860;
const MIN_PAGE_HEIGHT = 900;
const PAGE_PADDING = 48;
const PHONE_ONLY_STYLE = 'body { background: none !important } .phone { box-shadow: none !important }';

function splitOptions({
  configText = null,
  deviceState,
  shouldStartEngine = true,
  width = 390,
  height = 844,
  ...contextOptions
}) {
  const viewport = { width: width + PANEL_WIDTH, height: Math.max(height + PAGE_PADDING, MIN_PAGE_HEIGHT) };
  return {
    initialState: { configText, shouldStartEngine, phoneWidth: width, phoneHeight: height, ...deviceState },
    contextOptions: { viewport, locale: 'en-US', ...contextOptions },
  };
}

/** Runs in every frame before its scripts. It replaces all that an earlier session stored. */
function storeDeviceState(state) {
  if (window === window.top) window.localStorage.setItem('rebutton.device', JSON.stringify({ state, version: 0 }));
}

function collectPageErrors(page) {
  const pageErrors = [];
  page.removeAllListeners('pageerror').removeAllListeners('response');
  const firstError = new Promise((resolve) => {
    const addError = (message) => resolve(pageErrors.push(message));
    page.on('pageerror', (error) => addError(error.stack || error.message));
    page.on('response', (response) => {
      if (FAILURE_STATUSES.includes(response.status())) addError(`Status ${response.status()} for ${response.url()}`);
    });
  });
  return { pageErrors, firstError };
}

async function waitUntilLoaded(page) {
  await page.waitForFunction(
    () => {
      const isPhoneLoaded = document.querySelector('iframe')?.contentDocument?.querySelector('#root > *');
      return isPhoneLoaded && window.device.store.getState().engineStatus !== 'starting';
    },
    null,
    { timeout: LOAD_TIMEOUT_MS },
  );
  await page.evaluate(() => {
    const documents = [document, document.querySelector('iframe').contentDocument];
    return Promise.all(documents.flatMap(({ fonts }) => [...fonts].map((font) => font.load())));
  });
}

/** Opens the preview with its own storage and engine. See docs/preview.md. */
export async function openSession(
  acquirePage,
  url,
  { shouldRequireEngine = true, shouldDelaySecondClicks = true, ...options } = {},
) {
  const { initialState, contextOptions } = splitOptions(options);
  const { page, releasePage } = await acquirePage(contextOptions);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const { pageErrors, firstError } = collectPageErrors(page);

  const panel = page.getByRole('complementary', { name: 'Preview panel' });
  const phone = page.getByTestId('phone');
  const getDeviceState = () => page.evaluate(() => window.device.store.getState());

  const clickScript = shouldDelaySecondClicks ? await page.addInitScript(delaySecondClicks) : null;

  async function close() {
    if (!page.isClosed()) await clickScript?.dispose();
    await releasePage();
    if (pageErrors.length > 0) throw new Error(`The page reported errors:\n${pageErrors.join('\n')}`);
  }

  async function loadPage() {
    await page.goto(url);
    await Promise.race([waitUntilLoaded(page), firstError]);
    if (pageErrors.length > 0) await close();
    const { engineFailure } = await getDeviceState();
    if (engineFailure && shouldRequireEngine) throw new Error(`The engine did not start: ${engineFailure}`);
  }

  const initScript = await page.addInitScript(storeDeviceState, initialState);
  try {
    await loadPage();
  } finally {
    if (!page.isClosed()) await initScript.dispose();
  }
  return {
    page,
    panel,
    phone,
    app: page.frameLocator('iframe'),
    ...createButtonHelpers(page),
    getDeviceState,
    setDeviceState: (change) => page.evaluate((fields) => window.device.store.setState(fields), change),
    emitEvent: (...args) => page.evaluate((eventArgs) => window.device.events.emit(...eventArgs), args),
    getResult: (label) => panel.getByRole('status', { name: label, exact: true }).textContent(),
    answerSystemScreen: (label) => panel.getByRole('dialog').getByRole('button', { name: label }).click(),
    capturePhone: (path) => phone.screenshot({ path, omitBackground: true, style: PHONE_ONLY_STYLE }),
    reloadPage: loadPage,
    close,
  };
}
