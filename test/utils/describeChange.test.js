import { createBinding, createShortcutBinding } from '../../src/utils/configuration/bindings';
import { describeChange } from '../../src/utils/text/describeChange';
import { i18n } from '../../src/utils/text/i18n';

const SHORTCUT = {
  packageName: 'com.example.wallet',
  shortcutId: 'pay',
  label: 'Flashlight',
  intentUri: 'intent:#Intent;end',
};
const APP_BINDINGS = Array.from({ length: 8 }, (_, index) => ({
  packageName: `com.example.app${index}`,
  label: `App ${index}`,
  long: createBinding('home'),
}));

const listDetails = (after) =>
  describeChange(i18n.t, { buttonId: 'back', field: 'appBindings', before: [], after }).details;

test('a long list of per-app bindings ends with the number of hidden apps', () => {
  expect(listDetails(APP_BINDINGS).at(-1)).toBe('and 3 more');
});

test('a shortcut at the end of a long list is shown with the package that it opens', () => {
  const appBinding = { packageName: 'com.example.last', label: 'Last', single: createShortcutBinding(SHORTCUT) };

  expect(listDetails([...APP_BINDINGS, appBinding])).toContain('Last: Flashlight (opens com.example.wallet)');
});

test('only the added and removed exclusions are listed', () => {
  const change = { field: 'excludedPackages', before: ['com.kept', 'com.old'], after: ['com.kept', 'com.new'] };

  expect(describeChange(i18n.t, change).details).toEqual(['Added: com.new', 'Removed: com.old']);
});

test('an app that loses its bindings is named', () => {
  const change = { buttonId: 'back', field: 'appBindings', before: APP_BINDINGS, after: APP_BINDINGS.slice(1) };

  expect(describeChange(i18n.t, change).details).toEqual(['Removed: App 0']);
});
