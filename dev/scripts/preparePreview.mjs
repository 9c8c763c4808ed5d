// Builds the engine and bundles the dependencies once, so that end-to-end files which start together do not each do it.
import { startHarness } from '../browser/startHarness.mjs';

const harness = await startHarness({ isProduction: true });
try {
  const session = await harness.openSession();
  await session.close();
} finally {
  await harness.close();
}
