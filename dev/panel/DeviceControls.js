import { APP_PACKAGE, getAppLabel, LAUNCHER_PACKAGE } from '../device/deviceStore';
import { Section, Select, Switch } from './controls';
import { QuickSettingsTile } from './QuickSettingsTile';

const ACCESSIBILITY_OPTIONS = Object.entries({ off: 'Off', running: 'Running', stalled: 'Enabled, not running' });
const ANDROID_OPTIONS = Object.entries({
  24: '7',
  28: '9',
  31: '12',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
  37: '17',
});
const SIZE_OPTIONS = Object.entries({ '390x844': 'Regular', '320x640': 'Small', '844x390': 'Landscape' });
const PERMISSION_LABELS = {
  notifications: 'Notifications',
  deviceAdmin: 'Device admin',
  notificationPolicy: 'Do Not Disturb access',
  writeSettings: 'Write settings',
};
const SITUATION_LABELS = {
  isScreenOn: 'Screen on',
  isPlaying: 'Music playing',
  callRinging: 'Phone ringing',
  callActive: 'In a call',
  alarmActive: 'Alarm sounding',
  cameraOpen: 'Camera open',
  keyguardLocked: 'Keyguard locked',
  screenPinned: 'Screen pinned',
  isHeadsetConnected: 'Headset connected',
};
const HARDWARE_LABELS = {
  hasFlash: 'Has a flash',
  doNavigationKeysReachService: 'Navigation keys reach the service',
  doSessionKeysArrive: 'Volume keys arrive with the screen off',
  isVolumeKeyDownDelayed: 'Volume key-downs are 150 ms late',
};

export function DeviceControls({ device, state, setState }) {
  const toOptions = (packageNames) => packageNames.map((name) => [name, getAppLabel(state, name)]);
  const installedOptions = state.apps
    .filter((app) => !state.uninstalledPackages.includes(app.packageName))
    .map((app) => [app.packageName, app.label]);

  function renderSwitches(labelsByField) {
    return Object.entries(labelsByField).map(([field, label]) => (
      <Switch key={field} label={label} isOn={state[field]} onChange={(isOn) => setState({ [field]: isOn })} />
    ));
  }

  function uninstallPackage(packageName) {
    setState({ uninstalledPackages: [...state.uninstalledPackages, packageName] });
    if (state.foregroundPackage === packageName) setState({ foregroundPackage: LAUNCHER_PACKAGE });
  }

  function reinstallPackage(packageName) {
    setState({ uninstalledPackages: state.uninstalledPackages.filter((name) => name !== packageName) });
  }

  function resizePhone(size) {
    const [phoneWidth, phoneHeight] = size.split('x').map(Number);
    setState({ phoneWidth, phoneHeight });
  }

  function resetDevice() {
    device.store.persist.clearStorage();
    location.reload();
  }

  return (
    <>
      <Section title="Permissions">
        <Select
          label="Accessibility"
          value={state.accessibility}
          options={ACCESSIBILITY_OPTIONS}
          onChange={(accessibility) => setState({ accessibility })}
        />
        {renderSwitches(PERMISSION_LABELS)}
      </Section>
      <Section title="Situation">
        <Select
          label="Foreground app"
          value={state.foregroundPackage}
          options={[...toOptions([APP_PACKAGE, LAUNCHER_PACKAGE]), ...installedOptions]}
          onChange={(foregroundPackage) => setState({ foregroundPackage })}
        />
        {renderSwitches(SITUATION_LABELS)}
        <QuickSettingsTile device={device} state={state} setState={setState} />
      </Section>
      <Section title="Phone">
        <Select
          label="Android version"
          value={state.apiLevel}
          options={ANDROID_OPTIONS}
          onChange={(apiLevel) => setState({ apiLevel: Number(apiLevel) })}
        />
        <Select
          label="Screen size"
          value={`${state.phoneWidth}x${state.phoneHeight}`}
          options={SIZE_OPTIONS}
          onChange={resizePhone}
        />
        <Select
          label="Uninstall"
          value=""
          options={[['', 'Choose…'], ...installedOptions]}
          onChange={uninstallPackage}
        />
        <Select
          label="Reinstall"
          value=""
          options={[['', 'Choose…'], ...toOptions(state.uninstalledPackages)]}
          onChange={reinstallPackage}
        />
        {renderSwitches(HARDWARE_LABELS)}
        <Switch
          label="Saves fail"
          isOn={state.failingCalls.includes('configStore.save')}
          onChange={(isOn) => setState({ failingCalls: isOn ? ['configStore.save'] : [] })}
        />
        <div className="actions">
          <button onClick={resetDevice}>Reset to a fresh install</button>
        </div>
      </Section>
    </>
  );
}
