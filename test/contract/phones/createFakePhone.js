import { createFakeServices } from '../../support/createFakeServices';
import { ROUTE_SHORTCUT } from '../../support/sampleApps';

/** The Jest fakes. They have no engine, so each operation makes the calls that a page test would. */
export function createFakePhone() {
  const services = createFakeServices({ storedText: null });
  const { configStore, packageService, permissionService, remapService } = services;
  packageService.shortcutResult = { ok: true, shortcut: ROUTE_SHORTCUT };

  return {
    services,
    tapButton(buttonId) {
      permissionService.setStatus({ seenButtonIds: [buttonId] });
      remapService.emitPress({ buttonId, gesture: 'single', durationMs: 50 });
      remapService.emitKeyDown(buttonId);
      if (configStore.text === null) return;
      const { actionType } = configStore.getStoredConfig().buttons[buttonId].single;
      remapService.emitActivity({ buttonId, gesture: 'single', outcome: 'ran', actionType });
    },
    tapUnnamedKey: () => remapService.emitLearnedKey({ key: { keyCode: 0, scanCode: 250 } }),
    tapShutter: () =>
      remapService.emitLearnedKey({ key: { keyCode: 24, deviceDescriptor: 'a3f1' }, deviceName: 'Shutter' }),
    tapOnScreenHome: () => remapService.emitSystemNavigation('home'),
    tapVolumeUpScreenOff: () =>
      remapService.emitScreenOffCheck({
        isMediaPlaying: true,
        hasScreenTurnedOff: true,
        hasMediaPlayed: true,
        buttonIds: ['volume_up'],
      }),
    tapTile() {
      configStore.writeFromTile(!configStore.getStoredConfig().settings.mappingEnabled);
      configStore.emitChange();
    },
    pauseActivity: () => remapService.pauseActivity(),
    revokePermission: (permissionId) => permissionService.emitStatus({ [permissionId]: false }),
    close() {},
  };
}
