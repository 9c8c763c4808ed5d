import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [...OFFLINE_FLAGS, '--disable-gpu', '--font-render-hinting=none'],
  });
}
