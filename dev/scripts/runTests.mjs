import concurrently from 'concurrently';

/** Runs `commands` side by side, and resolves to whether all succeeded. Its table of timings names the failed ones. */
function runCommands(commands) {
  const { result } = concurrently(commands, { group: true, timings: true, prefix: 'name' });
  return result.then(
    () => true,
    () => false,
  );
}

/** Does once what several processes of the test stages would otherwise do at the same time. */
function prepareTests() {
  return runCommands([
    { name: 'simulator', command: 'node dev/scripts/simulatorBuild.mjs' },
    // One page test fills Jest's transform cache.
    { name: 'cache', command: 'jest test/pages/startup.test.js' },
  ]);
}

function runTests() {
  return runCommands([
    { name: 'unit', command: 'npm run -s test:unit' },
    { name: 'e2e', command: 'npm run -s test:e2e' },
    { name: 'engine', command: 'npm run -s test:engine' },
  ]);
}

// Nothing waits for these, so they run at a lower priority.
function runStaticChecks() {
  return runCommands([
    { name: 'lint', command: 'nice -n 5 npm run -s lint' },
    { name: 'bundle', command: 'nice -n 5 npm run -s test:bundle' },
  ]);
}

const staticChecks = runStaticChecks();
const results = [await prepareTests(), await runTests(), await staticChecks];
process.exitCode = results.every(Boolean) ? 0 : 1;
