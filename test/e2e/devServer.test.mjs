import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { WebSocket } from 'ws';
import { launchChromium } from '../../dev/browser/launchChromium.mjs';
import { startPreviewServer } from '../../dev/server/previewServer.mjs';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const NPM_COMMAND = ['npm', 'run', '-s', 'dev', '--'];
const NODE_COMMAND = [process.execPath, 'dev/server/startPreview.mjs'];
const TIMEOUT_MS = 120_000;

async function startDevServer(t, [command, ...args], env) {
  // The server leads its own process group, which its orphaned descendants stay in.
  const server = spawn(command, [...args, '--port', '5373'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...env },
    detached: true,
  });
  t.after(() => listProcesses(server).length > 0 && process.kill(-server.pid, 'SIGKILL'));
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
  // These tests need only the panel, and the app takes most of the load time.
  await page.route('**/phone.html', (route) => route.abort());
  await page.goto(url);
  return page;
}

/** Lists the command lines of the live processes in the process group of `server`. */
function listProcesses(server) {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pgid=,stat=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([groupId, status]) => Number(groupId) === server.pid && !status.startsWith('Z'))
    .map(([, , ...args]) => args.join(' '));
}

const isSimulatorRunning = (server) => listProcesses(server).some((line) => line.includes('LiveSimulatorKt'));

const openSimulatorSocket = (url, origin) => new WebSocket(new URL('simulator', url), { origin });

async function startSimulator(t) {
  const { server, url } = await startDevServer(t, NPM_COMMAND);
  const socket = openSimulatorSocket(url, new URL(url).origin);
  await once(socket, 'open');
  socket.send(JSON.stringify({ eventName: 'simulator:start' }));
  await once(socket, 'message');
  assert.equal(isSimulatorRunning(server), true);
  return { server, socket };
}

/** Starts the server with an empty build directory and a Maven that never finishes. */
async function startEndlessBuild(t) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rebutton-build-'));
  t.after(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'mvn'), '#!/bin/sh\nexec sleep 1000\n', { mode: 0o755 });
  const buildDirectory = path.join(directory, 'builds');
  const env = { PATH: `${directory}${path.delimiter}${process.env.PATH}`, ENGINE_BUILD_DIRECTORY: buildDirectory };
  const { server } = await startDevServer(t, NPM_COMMAND, env);
  await waitUntil(() => listProcesses(server).includes('sleep 1000'));
  return { server, buildDirectory };
}

async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isSatisfied()) {
    assert.ok(Date.now() < deadlineMs, `Timeout after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await setTimeout(100);
  }
}

test('the server listens on loopback only', async (t) => {
  const server = await startPreviewServer({ port: 5373 });
  t.after(() => server.close());

  assert.equal(server.address, '127.0.0.1');
});

test('the page of another origin gets no simulator', async (t) => {
  const server = await startPreviewServer({ port: 5373 });
  t.after(() => server.close());

  const socket = openSimulatorSocket(server.url, 'http://example.com:5373');

  await assert.rejects(once(socket, 'open'), /401/);
});

test('SIGTERM to npm run dev leaves no process', async (t) => {
  const { server } = await startSimulator(t);

  server.kill('SIGTERM');

  await waitUntil(() => listProcesses(server).length === 0);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} during the engine build stops Maven and removes the incomplete build`, async (t) => {
    const { server, buildDirectory } = await startEndlessBuild(t);

    server.kill(signal);

    await waitUntil(() => listProcesses(server).length === 0);
    assert.deepEqual(readdirSync(buildDirectory), []);
  });
}

test('the simulator stops when its socket closes', async (t) => {
  const { server, socket } = await startSimulator(t);

  socket.close();

  await waitUntil(() => !isSimulatorRunning(server));
});

test('the terminal and the panel name a missing tool', async (t) => {
  const { url, errorLines } = await startDevServer(t, NODE_COMMAND, { PATH: '' });

  const page = await openPage(t, url);

  assert.match(await page.getByRole('alert').textContent(), /Java/);
  assert.match(errorLines.join('\n'), /Java/);
});
