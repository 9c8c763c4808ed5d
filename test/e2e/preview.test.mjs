import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../../dev/browser/launchChromium.mjs';
import { setUpHarness } from '../../dev/browser/setUpHarness.mjs';
import { startPreviewServer } from '../../dev/server/previewServer.mjs';

const START_SCRIPT = fileURLToPath(new URL('../../dev/server/startPreview.mjs', import.meta.url));
const TIMEOUT_MS = 120_000;
// Volume Down's long press is Flashlight.
const configText = readFileSync(new URL('../fixtures/config/v1-minimal.json', import.meta.url), 'utf8');
const REMAPPED_DEVICE = { configText, deviceState: { accessibility: 'running' } };

const openSession = setUpHarness();

async function startDevServer(t, env = process.env) {
  const server = spawn(process.execPath, [START_SCRIPT, '--port', '5373'], { env });
  t.after(() => server.kill());
  const errorLines = [];
  createInterface({ input: server.stderr }).on('line', (line) => errorLines.push(line));
  const [firstLine] = await once(createInterface({ input: server.stdout }), 'line');
  return { server, errorLines, url: firstLine.match(/http:\S+/)[0] };
}

async function openPage(t, url) {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.goto(url);
  return page;
}

function listSimulators() {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes('LiveSimulatorKt'))
    .map((line) => line.trim().split(/\s+/).map(Number))
    .map(([pid, parentPid]) => ({ pid, parentPid }));
}

async function startSimulator(t) {
  const { server, url } = await startDevServer(t);
  const page = await openPage(t, url);
  await page.getByText('Engine ready').waitFor();
  const { pid } = listSimulators().find(({ parentPid }) => parentPid === server.pid);
  return { server, page, isSimulatorRunning: () => listSimulators().some((simulator) => simulator.pid === pid) };
}

async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isSatisfied()) {
    assert.ok(Date.now() < deadlineMs, `Timeout after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await setTimeout(100);
  }
}

test('a stored binding reaches the engine', async (t) => {
  const session = await openSession(t, REMAPPED_DEVICE);

  await session.holdButton('volume_down');

  assert.equal(await session.getResult('Torch'), 'on');
});

test('a pointer held on a panel button is a long press', async (t) => {
  const session = await openSession(t, REMAPPED_DEVICE);

  await session.panel.getByRole('button', { name: 'Volume Down' }).click({ delay: 1500 });
  await session.waitUntilIdle();

  assert.equal(await session.getResult('Torch'), 'on');
});

test('a key acts normally while accessibility is off', async (t) => {
  const session = await openSession(t, { configText });

  await session.holdButton('volume_down');

  const { torchOn, mediaVolume } = await session.getDeviceState();
  assert.deepEqual({ torchOn, mediaVolume }, { torchOn: false, mediaVolume: 6 });
});

test('each page has its own engine', async (t) => {
  const firstSession = await openSession(t, REMAPPED_DEVICE);
  const secondSession = await openSession(t, REMAPPED_DEVICE);

  await firstSession.holdButton('volume_down');
  await secondSession.holdButton('volume_down');

  assert.deepEqual([await firstSession.getResult('Torch'), await secondSession.getResult('Torch')], ['on', 'on']);
});

test('the server listens on loopback only', async (t) => {
  const server = await startPreviewServer({ port: 5373 });
  t.after(() => server.close());

  assert.equal(server.address, '127.0.0.1');
});

test('the simulator stops when the server exits', async (t) => {
  const { server, isSimulatorRunning } = await startSimulator(t);

  server.kill('SIGINT');

  await waitUntil(() => !isSimulatorRunning());
});

test('the simulator stops when its page closes', async (t) => {
  const { page, isSimulatorRunning } = await startSimulator(t);

  await page.close();

  await waitUntil(() => !isSimulatorRunning());
});

test('the terminal and the panel name a missing tool', async (t) => {
  const { url, errorLines } = await startDevServer(t, { PATH: '' });

  const page = await openPage(t, url);

  assert.match(await page.getByRole('alert').textContent(), /Java/);
  assert.match(errorLines.join('\n'), /Java/);
});
