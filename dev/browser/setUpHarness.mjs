import { after, before } from 'node:test';
import { startHarness } from './startHarness.mjs';

/** Shares one harness among the tests of a file. Each session closes with its test, and a page error fails it. */
export function setUpHarness() {
  let harness;
  before(async () => {
    harness = await startHarness({ shouldReusePages: true, isProduction: true, url: process.env.PREVIEW_URL });
  });
  after(() => harness?.close());

  return async function openTestSession(testContext, options) {
    const session = await harness.openSession(options);
    testContext.after(() => session.close());
    return session;
  };
}
