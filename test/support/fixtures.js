import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export function readFixture(relativePath) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath), 'utf8');
}

export function listFixtureTexts(directoryName) {
  const fileNames = readdirSync(path.join(FIXTURE_DIRECTORY, directoryName));
  return fileNames.map((fileName) => readFixture(path.join(directoryName, fileName)));
}
