import concurrently from 'concurrently';

// The unit command is the longest, and its first step has one thread. So the others run at a lower priority.
const COMMANDS = [
  // Both use Maven's target directory, so they run one after the other.
  { name: 'kotlin', command: 'nice -n 5 npm run -s lint:kotlin && nice -n 5 npm run -s test:engine' },
  { name: 'bundle', command: 'nice -n 5 npm run -s lint:js && nice -n 5 npm run -s test:bundle' },
  // One file fills Jest's transform cache first. Otherwise each worker would compile React Native at the same time.
  { name: 'unit', command: 'jest test/pages/startup.test.js && npm run -s test:unit' },
  { name: 'e2e', command: 'nice -n 5 npm run -s test:e2e' },
];

const { result } = concurrently(COMMANDS, { group: true, timings: true, prefix: 'name' });
// The table of timings names the command that failed.
await result.catch(() => (process.exitCode = 1));
