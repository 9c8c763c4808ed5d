import fc from 'fast-check';

import { configArbitrary } from './configArbitrary';

// JSON fragments on which two decoders can disagree: other spellings, values at and beyond a limit, and non-JSON.
const VALUE_TEXTS = [
  ...['null', 'true', 'false', '"true"', '"650"', '""', '[]', '{}', '[null]', '[[]]', '0', '-0', '-1', '1', '2', '3'],
  ...['650.0', '6.5e2', '65E+1', '650.5', '525', '150', '200', '201', '500', '501', '1050', '2050', '1e400', '1e-400'],
  ...['24', '29', '65535', '65536', '4294967946', '650.00000000000000000001'],
  ...['"back"', '"key_1"', '"app"', '"call"', '"screen_off"', '"a..b"', '"a."', '"1a"', '"é"', '"a\\n"', '"\\u0061"'],
  ...['"default"', '"headset_hook"', '"answer_or_end_call"', '"volume"', '"launch_app"', '"open_link"', '"up"'],
  ...['"https://a@b"', '"HTTP://a"', '"android.a"', '"app.rebutton.a"', '["back","back"]', '["back","home","home"]'],
  ...[200, 201].map((length) => `"${'a'.repeat(length)}"`),
  ...['True', 'NaN', 'word', '0650', '+1', '1.', '.5', '0x10', "'a'", '"\t"', '"\\x"', '"\\u+061"', '[1,]', '[1]2]'],
];
const KEYS = [
  ...['overrides', 'appBindings', 'isBroken', 'brokenButtonIds', 'triple', 'param', 'scanCode', 'deviceDescriptor'],
  ...['key_new', 'key_', 'key_é', 'power', '__proto__', 'constructor', '0'],
];
const PLACEHOLDER = 'value that is spliced in as text';

/** Returns `config` as the release that wrote format 1 would store it, without what that format cannot hold. */
export function convertToFormat1({ settings, buttons, keyDetection }) {
  const builtInButtons = Object.values(buttons).filter(({ key }) => !key);
  const convertButton = ({ buttonId, single, double, long, updatedAt, debounceMs, overrides }) => {
    const appBindings = overrides
      .filter(({ condition }) => condition.type === 'app')
      .map(({ condition: { packageName, label }, ...bindings }) => ({
        packageName,
        label,
        ...bindings,
        triple: undefined,
      }));
    return [
      buttonId,
      { buttonId, single, double, long, updatedAt, debounceMs: Math.min(debounceMs, 200), appBindings },
    ];
  };
  const brokenButtonIds = builtInButtons.filter(({ isBroken }) => isBroken).map(({ buttonId }) => buttonId);
  return {
    settings: { ...settings, schemaVersion: 1, brokenButtonIds, notificationsOffered: undefined },
    buttons: Object.fromEntries(builtInButtons.map(convertButton)),
    keyDetection,
  };
}

function listPositions(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listPositions(parent[key])]);
}

// The field's name is selected first, so that the one `longPressMs` is hit as often as the many `label`s.
function selectPosition(root, [nameIndex, positionIndex]) {
  const positions = listPositions(root);
  const names = [...new Set(positions.map(({ key }) => key))];
  const candidates = positions.filter(({ key }) => key === names[nameIndex % names.length]);
  return candidates[positionIndex % candidates.length];
}

function setValue(parent, key, value) {
  Object.defineProperty(parent, key, { value, enumerable: true, writable: true, configurable: true });
}

const MUTATIONS = {
  replace: ({ parent, key }) => setValue(parent, key, PLACEHOLDER),
  remove: ({ parent, key }) => delete parent[key],
  add: ({ parent }, source, newKey) => setValue(parent, newKey, PLACEHOLDER),
  copy: ({ parent, key }, source) => setValue(parent, key, source),
  duplicate: ({ parent, key }, source, newKey) =>
    setValue(parent, Array.isArray(parent) ? parent.length : newKey, structuredClone(parent[key])),
};

const randomIndex = fc.noBias(fc.nat(9999));
const selectFrom = (values) => fc.noBias(fc.constantFrom(...values));
const position = fc.tuple(randomIndex, randomIndex);
const mutation = fc.record({
  name: selectFrom(['replace', ...Object.keys(MUTATIONS)]),
  target: position,
  source: position,
  newKey: selectFrom(KEYS),
});

function mutateText(text, mutations, valueText) {
  const root = JSON.parse(text);
  for (const { name, target, source, newKey } of mutations) {
    const { parent, key } = selectPosition(root, source);
    MUTATIONS[name](selectPosition(root, target), structuredClone(parent[key]), newKey);
  }
  return JSON.stringify(root).replaceAll(`"${PLACEHOLDER}"`, valueText);
}

function spliceText(text, offset, length, insertion) {
  const index = offset % text.length;
  return text.slice(0, index) + insertion + text.slice(index + length);
}

export const validTextArbitrary = fc
  .oneof(configArbitrary, configArbitrary, configArbitrary.map(convertToFormat1))
  .map((config) => JSON.stringify(config));

/** Returns an arbitrary of `text` with a few values or characters changed. */
export function createDamagedTextArbitrary(text) {
  const mutatedText = fc
    .tuple(fc.array(mutation, { minLength: 1, maxLength: 2 }), selectFrom(VALUE_TEXTS))
    .map(([mutations, valueText]) => mutateText(text, mutations, valueText));
  const splicedText = fc
    .tuple(randomIndex, fc.nat(3), selectFrom(['', ...' \n\t\f\u00a0\ufeff,:"\\[]{}0.e-']))
    .map((edit) => spliceText(text, ...edit));
  return fc.oneof({ weight: 4, arbitrary: mutatedText }, { weight: 1, arbitrary: splicedText });
}
