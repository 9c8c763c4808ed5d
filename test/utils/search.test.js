import { createSearchIndex, searchItems } from '../../src/utils/text/search';

const searchLabels = (labels, query) => searchItems(createSearchIndex(labels, String), query);

test.each([
  ['letter case', 'YouTube', 'yOUtube'],
  ['accents in the label', 'Café', 'cafe'],
  ['accents in the query', 'Cafe', 'café'],
  ['the Unicode normalization form', 'Cafe\u0301', 'caf\u00e9'],
  ['surrounding spaces', 'Maps', '  maps\u00a0'],
  ['a stroke through a letter', 'Łódź Søk', 'lodz sok'],
  ['a sharp s', 'Straße', 'STRASSE'],
  ['the Turkish dotted and dotless i', 'İzmir Işık', 'izmir isik'],
  ['a Greek final sigma', 'Καιρός', 'ΚΑΙΡΟΣ'],
  ['character width', 'ＬＩＮＥ', 'line'],
])('search ignores %s', (_, label, query) => {
  expect(searchLabels([label, 'Other'], query)).toEqual([label]);
});

test('a query matches anywhere in a label', () => {
  expect(searchLabels(['Webcam', 'Maps'], 'cam')).toEqual(['Webcam']);
});

test('matches keep their order', () => {
  expect(searchLabels(['Webcam', 'Maps', 'Camera'], 'cam')).toEqual(['Webcam', 'Camera']);
});

test('a blank query matches every item', () => {
  expect(searchLabels(['Maps', 'Music'], '  ')).toEqual(['Maps', 'Music']);
});

test('a query is text, not a pattern', () => {
  expect(searchLabels(['C++ (.*)', 'Camera'], '(.*')).toEqual(['C++ (.*)']);
});
