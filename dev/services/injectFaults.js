/** The result of each call while it is in `failingCalls`. getStatus has no failure result, so it can only be pending. */
const FAILURE_RESULTS = {
  'configStore.load': { ok: false },
  'configStore.save': { ok: false },
  'remapService.getScreenOffCheck': { ok: false },
  'remapService.listRecentActivity': { ok: false },
  'permissionService.getStatus': null,
  'permissionService.requestPermission': { ok: false },
  'permissionService.openSettings': { ok: false },
  'permissionService.deactivateDeviceAdmin': { ok: false },
  'packageService.listApps': { ok: false },
  'packageService.findMissingPackages': { ok: false },
  'packageService.listShortcutProviders': { ok: false },
  'packageService.createShortcut': { ok: false, reason: 'unsupported' },
  'backupService.saveFile': { ok: false, reason: 'failed' },
  'backupService.openFile': { ok: false, reason: 'failed' },
};

function waitForStateChange(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Makes a call wait while the device lists it in `pendingCalls`, and fail while it is in `failingCalls`. */
export function injectFaults(services, { store }) {
  for (const [callName, failureResult] of Object.entries(FAILURE_RESULTS)) {
    const [serviceName, methodName] = callName.split('.');
    const method = services[serviceName][methodName];
    services[serviceName][methodName] = async (...args) => {
      while (store.getState().pendingCalls.includes(callName)) await waitForStateChange(store);
      return failureResult && store.getState().failingCalls.includes(callName) ? failureResult : method(...args);
    };
  }
}
