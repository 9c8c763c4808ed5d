import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const LONG_PRESS_TIMELINE = '0 set_binding back long flashlight\n0 key_down back\n';
const LONG_PRESS_OUTPUT = '500 run flashlight on\n';

const callerDirectory = mkdtempSync(path.join(tmpdir(), 'rebutton-replay-'));
after(() => rmSync(callerDirectory, { recursive: true }));

function runReplay(fileNames) {
  const args = ['--prefix', REPOSITORY_DIRECTORY, 'run', '-s', 'replay-timelines', '--', ...fileNames];
  const { status, stdout, stderr } = spawnSync('npm', args, { cwd: callerDirectory, encoding: 'utf8' });
  return { status, stdout, stderr };
}

function replayFiles(textsByName) {
  for (const [name, text] of Object.entries(textsByName)) writeFileSync(path.join(callerDirectory, name), text);
  return runReplay(Object.keys(textsByName));
}

test("prints only the output of a file that is relative to the caller's directory", () => {
  const result = replayFiles({ 'hold.timeline': LONG_PRESS_TIMELINE });

  assert.deepEqual(result, { status: 0, stdout: `== hold.timeline\n${LONG_PRESS_OUTPUT}`, stderr: '' });
});

test('runs each of 1,000 files on a fresh engine and device', () => {
  const names = Array.from({ length: 1000 }, (_, index) => `${index}.timeline`);

  const { stdout } = replayFiles(Object.fromEntries(names.map((name) => [name, LONG_PRESS_TIMELINE])));

  assert.equal(stdout, names.map((name) => `== ${name}\n${LONG_PRESS_OUTPUT}`).join(''));
});

test('reads a file with a byte order mark and CRLF line ends', () => {
  const text = `\uFEFF${LONG_PRESS_TIMELINE}\nexpect\nignored text\n`.replaceAll('\n', '\r\n');

  assert.equal(replayFiles({ 'windows.timeline': text }).stdout, `== windows.timeline\n${LONG_PRESS_OUTPUT}`);
});

test('accepts a file name with a space and non-ASCII characters', () => {
  const { stdout } = replayFiles({ 'café 長押し.timeline': LONG_PRESS_TIMELINE });

  assert.equal(stdout, `== café 長押し.timeline\n${LONG_PRESS_OUTPUT}`);
});

test('a malformed line exits with status 2 and names the file, line and value', () => {
  const { status, stderr } = replayFiles({ 'malformed.timeline': '# Comment\n0 key_down power\n' });

  assert.equal(status, 2);
  assert.match(stderr, /^malformed\.timeline: Unknown buttonId "power" .* at line 2\n$/);
});

test('the output of earlier files survives a decreasing time', () => {
  const result = replayFiles({
    'valid.timeline': LONG_PRESS_TIMELINE,
    'decreasing.timeline': '50 key_down back\n40 key_up back\n',
  });

  assert.deepEqual(result, {
    status: 2,
    stdout: `== valid.timeline\n${LONG_PRESS_OUTPUT}`,
    stderr: 'decreasing.timeline: Decreasing TIME "40" (after 50) at line 2\n',
  });
});

test('a missing file exits with status 2 and is named', () => {
  const result = runReplay(['missing.timeline']);

  assert.deepEqual(result, { status: 2, stdout: '', stderr: 'missing.timeline: Cannot read the file (ENOENT)\n' });
});

test('no arguments exits with status 2 and prints the usage', () => {
  const result = runReplay([]);

  assert.deepEqual(result, { status: 2, stdout: '', stderr: 'Usage: npm run -s replay-timelines -- FILE...\n' });
});
