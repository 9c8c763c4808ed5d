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
  ['a space in the label', 'Wi Fi', 'wifi'],
  ['a space in the query', 'YouTube', 'you tube'],
  ['punctuation in the label', 'Wi-Fi', 'wifi'],
  ['punctuation in the query', 'Play or pause', 'play/pause'],
  ['the dots of a Russian yo', 'Ёлка', 'елка'],
  ['the kana script', 'カメラ', 'かめら'],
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
  expect(searchLabels(['C++ Docs', 'Camera'], 'c++')).toEqual(['C++ Docs']);
});

test.each([
  ['English', 'Google Play Store', 'store goo'],
  ['Russian', 'Выключить экран', 'ЭКРАН выключ'],
  ['Chinese', '关闭屏幕', '屏幕关闭'],
  ['Japanese', 'スクリーンショット撮影', '撮影スクリーン'],
])('the words of a query in %s match in any order', (_, label, query) => {
  expect(searchLabels([label, 'Other'], query)).toEqual([label]);
});

test.each([
  ['English', 'Google Maps', 'google mail'],
  ['Chinese', '关闭屏幕', '旋转屏幕'],
])('every word of a query in %s must match', (_, label, query) => {
  expect(searchLabels([label], query)).toEqual([]);
});

test('a Japanese particle in a query need not match', () => {
  expect(searchLabels(['画面オフ', '画面の回転'], '画面をオフにする')).toEqual(['画面オフ']);
});

test('a word does not match across a line break of the text', () => {
  expect(searchLabels(['Call\nPhone'], 'llph')).toEqual([]);
});

test('a stop word need not match', () => {
  expect(searchItems(createSearchIndex(['Open camera'], String), 'open the camera', 'a the')).toEqual(['Open camera']);
});

test('a query of only stop words still filters', () => {
  expect(searchItems(createSearchIndex(['Torch', 'Back'], String), 'to', 'to the')).toEqual(['Torch']);
});
