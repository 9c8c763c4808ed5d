import { sortByLabel } from '../../src/utils/text/sortByLabel';

const sortLabels = (labels) => sortByLabel(labels.map((label) => ({ label }))).map(({ label }) => label);

function setDeviceLocale(deviceLocale) {
  const { Collator } = Intl;
  jest.spyOn(Intl, 'Collator').mockImplementation((locale = deviceLocale, options) => new Collator(locale, options));
}

afterEach(() => jest.restoreAllMocks());

test('letter case does not split the list', () => {
  expect(sortLabels(['Zoom', 'eBay', 'Alarm'])).toEqual(['Alarm', 'eBay', 'Zoom']);
});

test('numbers sort by value', () => {
  expect(sortLabels(['Radio 10', 'Radio 2'])).toEqual(['Radio 2', 'Radio 10']);
});

test.each([
  ['de', ['Äpfel', 'Bank', 'Zoom']],
  ['sv', ['Bank', 'Zoom', 'Äpfel']],
])('the order follows the device locale %s', (locale, expectedLabels) => {
  setDeviceLocale(locale);

  expect(sortLabels(['Zoom', 'Äpfel', 'Bank'])).toEqual(expectedLabels);
});

test('the input keeps its order', () => {
  const items = [{ label: 'B' }, { label: 'A' }];

  sortByLabel(items);

  expect(items).toEqual([{ label: 'B' }, { label: 'A' }]);
});
