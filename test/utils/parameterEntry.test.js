import { parseParameter } from '../../src/utils/configuration/parameterEntry';

test.each([
  ['Example.com/straße', 'https://example.com/stra%C3%9Fe'],
  [' HTTP://Example.com/Menu?Q=A b#Top\n', 'http://example.com/Menu?Q=A%20b#Top'],
  ['example.com/a%20b', 'https://example.com/a%20b'],
  ['example.com/🙂', 'https://example.com/%F0%9F%99%82'],
  ['192.168.1.2:8123/api', 'https://192.168.1.2:8123/api'],
  ['http://router', 'http://router'],
  ['example.com/?next=http://example.org', 'https://example.com/?next=http://example.org'],
])('the link %j is stored as %s', (text, param) => {
  expect(parseParameter('open_link', text)).toEqual({ param });
});

test.each([
  ['  ', 'empty'],
  ['hello', 'invalid'],
  ['https://', 'invalid'],
  ['exa mple.com', 'invalid'],
  ['ftp://example.com', 'invalid'],
  ['tel:123', 'invalid'],
  ['mailto:me@example.com', 'invalid'],
  ['https://bank.example@example.org', 'invalid'],
  ['example.com/\ud83d', 'invalid'],
  ['münchen.de', 'internationalHost'],
])('the link %j is refused as %s', (text, error) => {
  expect(parseParameter('open_link', text)).toEqual({ error });
});

test('the length limit applies to the encoded link', () => {
  expect(parseParameter('open_link', `example.com/${'ß'.repeat(400)}`)).toEqual({ error: 'tooLong' });
});

test('a broadcast action is trimmed and keeps its letter case', () => {
  expect(parseParameter('send_broadcast', ' com.example.LIGHTS_ON ')).toEqual({ param: 'com.example.LIGHTS_ON' });
});

test.each([
  ['empty', ''],
  ['invalid', 'lights on'],
  ['reserved', 'android.intent.action.REBOOT'],
  ['tooLong', 'a'.repeat(201)],
])('a broadcast action is refused as %s', (error, text) => {
  expect(parseParameter('send_broadcast', text)).toEqual({ error });
});
