import { shallow } from 'zustand/shallow';

const ALL_APPS_API_LEVEL = 31;
const STATUS_FIELDS = [
  'accessibility',
  'deviceAdmin',
  'notificationPolicy',
  'notifications',
  'writeSettings',
  'hasFlash',
  'hasTelephony',
  'isHeadsetConnected',
  'isAdvancedProtectionOn',
  'apiLevel',
];

function selectStatus(state) {
  return {
    ...Object.fromEntries(STATUS_FIELDS.map((field) => [field, state[field]])),
    hasAllAppsAction: state.hasAllAppsAction && state.apiLevel >= ALL_APPS_API_LEVEL,
  };
}

export function createPermissionService({ store }) {
  async function openSystemScreen(systemScreen) {
    store.setState({ systemScreen });
    return { ok: true };
  }

  return {
    // As on the phone, a newly seen button raises no event.
    getStatus: async () => ({ ...selectStatus(store.getState()), seenButtonIds: store.getState().seenButtonIds }),
    subscribe: (listener) => store.subscribe(selectStatus, () => listener(), { equalityFn: shallow }),
    requestPermission: openSystemScreen,
    openSettings: openSystemScreen,
    async deactivateDeviceAdmin() {
      store.setState({ deviceAdmin: false });
      return { ok: true };
    },
  };
}
