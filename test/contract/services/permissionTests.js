import { OPTIONAL_PERMISSION_IDS } from '../../../src/utils/permissions';
import { anyNumber } from './testHelpers';

export function definePermissionTests(context) {
  test('the status has every field', async () => {
    expect(await context.permissionService.getStatus()).toEqual({
      accessibility: 'running',
      deviceAdmin: true,
      notificationPolicy: true,
      notifications: true,
      writeSettings: true,
      hasFlash: expect.any(Boolean),
      hasTelephony: expect.any(Boolean),
      hasAllAppsAction: true,
      isHeadsetConnected: true,
      isAdvancedProtectionOn: false,
      apiLevel: anyNumber,
      seenButtonIds: [],
    });
  });

  test.each(['deviceAdmin', 'notificationPolicy', 'writeSettings'])('revoking %s changes its field', async (id) => {
    const previousStatus = await context.permissionService.getStatus();

    await context.phone.revokePermission(id);

    expect(await context.permissionService.getStatus()).toEqual({ ...previousStatus, [id]: false });
  });

  test('the status lists a button that reached the service', async () => {
    await context.phone.tapButton('back');

    expect(await context.permissionService.getStatus()).toMatchObject({ seenButtonIds: ['back'] });
  });

  test.each(['accessibility', ...OPTIONAL_PERMISSION_IDS, 'appInfo', 'battery'])('opens the screen %s', async (id) => {
    expect(await context.permissionService.openSettings(id)).toEqual({ ok: true });
  });
}
