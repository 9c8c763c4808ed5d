import fc from 'fast-check';

import { findJsonError } from '../../src/utils/configuration/findJsonError';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test.each([
  ['a trailing comma', '{"a": [1,\n]}', 2, 1],
  ['a missing comma', '{"a": 1 "b": 2}', 1, 9],
  ['a missing colon', '{"a" 1}', 1, 6],
  ['an unquoted key', '{a: 1}', 1, 2],
  ['typographic quotes', '{"a": “b”}', 1, 7],
  ['a comment', '{\r\n// note\r\n}', 2, 1],
  ['a line break in a string', '{"a": "b\n"}', 1, 9],
  ['an unknown escape', '{"a": "b\\q"}', 1, 9],
  ['a leading zero', '{"a": 01}', 1, 8],
  ['the wrong bracket', '{"a": [1}}', 1, 9],
  ['text after the value', '{} x', 1, 4],
])('%s is located', (_, text, line, column) => {
  expect(findJsonError(text)).toEqual({ line, column, isTruncated: false });
});

test('no error is found inside a valid value', () => {
  const property = fc.property(fc.json({ stringUnit: 'binary' }), (json) => {
    expect(findJsonError(`[${json},\n?]`)).toEqual({ line: 2, column: 1, isTruncated: false });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('deep nesting does not overflow the stack', () => {
  expect(findJsonError('['.repeat(100_000))).toEqual({ line: 1, column: 100_001, isTruncated: true });
});
