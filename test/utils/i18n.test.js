import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ACTION_GROUPS, ACTION_TYPES, ACTIONS } from '../../src/utils/configuration/actionCatalog';
import { BUTTON_IDS, GESTURES } from '../../src/utils/configuration/buttons';
import { PORTABLE_SETTING_NAMES } from '../../src/utils/configuration/configSchema';
import { PERMISSION_ICONS } from '../../src/utils/permissions';
import { PRESETS } from '../../src/utils/plans/presets';
import { i18n } from '../../src/utils/text/i18n';
import en from '../../src/utils/text/locales/en.json';
import { listMessages } from '../support/listMessages';
import { SYNTAX_LABELS } from '../support/sampleApps';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLACEHOLDER = /{{(\w+)}}/g;

/** Returns each string or template literal in src/ that starts with a section of the resources or is passed to `t`. */
function listKeyLiterals() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const literals = new RegExp(`(?:\\bt\\((?=['\`])|(?=['\`](?:${Object.keys(en).join('|')})\\.))(['\`])(.+?)\\1`, 'g');
  return [...source.matchAll(literals)].map((match) => match[2]);
}

// An expression in a template literal stands for one segment, or a part of one.
const createKeyPattern = (literal) => new RegExp(`^${literal.replace(/\${.+?}/g, '\\w+').replaceAll('.', '\\.')}$`);

const MESSAGES = listMessages(en);
const KEYS = MESSAGES.map(([key]) => key.replace(/_(one|other)$/, ''));

describe('keys', () => {
  test('every key in the code exists', () => {
    const isMissing = (literal) => !KEYS.some((key) => createKeyPattern(literal).test(key));

    expect(listKeyLiterals().filter(isMissing)).toEqual([]);
  });

  test('every key in the resources is used', () => {
    const patterns = listKeyLiterals().map(createKeyPattern);

    expect(KEYS.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });

  test.each([
    ['buttons', BUTTON_IDS, Object.keys(en.buttons.back)],
    ['gestures', GESTURES, Object.keys(en.gestures.single)],
    ['actions', ACTION_TYPES, ['name']],
    ['actions', ACTION_TYPES.filter((actionType) => ACTIONS[actionType].isSupported), ['unsupported']],
    ['permissions', Object.keys(PERMISSION_ICONS), ['name']],
    [
      'permissions',
      Object.values(ACTIONS).flatMap(({ permissionId }) => permissionId ?? []),
      ['needed', 'promptTitle', 'promptMessage'],
    ],
    ['presets', Object.keys(PRESETS), ['name', 'description', 'ready', 'note']],
  ])('the computed keys of %s exist (%#)', (section, ids, names) => {
    const keys = ids.flatMap((id) => names.map((name) => `${section}.${id}.${name}`));

    expect(keys.filter((key) => !KEYS.includes(key))).toEqual([]);
  });

  test('every setting that a restore can change has a name', () => {
    expect(Object.keys(en.fields)).toEqual(expect.arrayContaining(PORTABLE_SETTING_NAMES));
  });

  test.each([
    ['actions', ACTION_TYPES],
    ['actionGroups', ACTION_GROUPS],
    ['buttons', BUTTON_IDS],
  ])('%s has exactly the IDs of the code', (section, ids) => {
    expect(Object.keys(en[section]).sort()).toEqual([...ids].sort());
  });
});

test.each(SYNTAX_LABELS)('the value %s appears verbatim in every message', (label) => {
  for (const [key, message] of MESSAGES) {
    const names = [...message.matchAll(PLACEHOLDER)].map((match) => match[1]).filter((name) => name !== 'count');
    const values = { count: 2, ...Object.fromEntries(names.map((name) => [name, `${name}=${label}`])) };

    expect(i18n.t(key, { replace: values })).toBe(message.replace(PLACEHOLDER, (_, name) => values[name]));
  }
});
