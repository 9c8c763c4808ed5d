import concurrently from 'concurrently';

const BUILD_SIMULATOR = 'node dev/scripts/simulatorBuild.mjs';
// Without this, each of Jest's workers would compile React Native at the same time.
const FILL_JEST_CACHE = 'jest test/pages/startup.test.js';

/** Runs `commands` side by side, and resolves to whether all succeeded. Its table of timings names the failed ones. */
function runCommands(commands) {
  const { result } = concurrently(commands, { group: true, timings: true, prefix: 'name' });
  return result.then(
    () => true,
    () => false,
  );
}

async function runAppTests() {
  const isPrepared = await runCommands([
    { name: 'simulator', command: BUILD_SIMULATOR },
    { name: 'cache', command: FILL_JEST_CACHE },
  ]);
  const havePassed = await runCommands([
    { name: 'unit', command: 'npm run -s test:unit' },
    { name: 'e2e', command: 'npm run -s test:e2e' },
  ]);
  return isPrepared && havePassed;
}

// Nothing waits for these, so they run at a lower priority.
function runIndependentChecks() {
  return runCommands([
    // Both use Maven's target directory, so they run one after the other.
    { name: 'kotlin', command: 'nice -n 5 npm run -s lint:kotlin && nice -n 5 npm run -s test:engine' },
    { name: 'lint', command: 'nice -n 5 npm run -s lint:js' },
    { name: 'bundle', command: 'nice -n 5 npm run -s test:bundle' },
  ]);
}

const results = await Promise.all([runAppTests(), runIndependentChecks()]);
process.exitCode = results.every(Boolean) ? 0 : 1;
