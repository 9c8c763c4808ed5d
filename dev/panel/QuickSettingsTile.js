import { Switch } from './controls';

/** Format 1 stored the master switch in the configuration text. */
const isEnabledInText = (configText) => !/"mappingEnabled":\s*false/.test(configText);

/** Writes the master switch's storage key without the app, as the tile does on the phone. */
export function QuickSettingsTile({ device, state, setState }) {
  function saveMappingEnabled(mappingEnabled) {
    setState({ mappingEnabled });
    device.events.emit('configChange');
  }

  return (
    <Switch
      label="Quick Settings tile"
      isOn={state.mappingEnabled ?? isEnabledInText(state.configText)}
      onChange={saveMappingEnabled}
    />
  );
}
