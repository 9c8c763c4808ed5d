import { anyString } from './testHelpers';

export function definePackageTests(context) {
  const iconUri = { asymmetricMatch: (value) => value === null || typeof value === 'string' };

  test('an app has a package name, a label and an icon', async () => {
    const { apps } = await context.packageService.listApps();

    expect(apps[0]).toEqual({ packageName: anyString, label: anyString, iconUri });
  });

  test('a shortcut provider has its own label and that of its app', async () => {
    const { providers } = await context.packageService.listShortcutProviders();

    expect(providers[0]).toMatchObject({
      providerId: anyString,
      packageName: anyString,
      label: 'Directions',
      appLabel: 'Maps',
      iconUri,
    });
  });

  test('a new shortcut has the fields that a binding stores', async () => {
    const [{ providerId, packageName }] = (await context.packageService.listShortcutProviders()).providers;

    expect(await context.packageService.createShortcut(providerId)).toEqual({
      ok: true,
      shortcut: { packageName, shortcutId: providerId, label: anyString, intentUri: anyString },
    });
  });
}
