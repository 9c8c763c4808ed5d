import { Switch } from './controls';

function parseConfig(configText) {
  try {
    return JSON.parse(configText);
  } catch {
    return null;
  }
}

/** Changes the stored text behind the app's back, as the tile does on the phone. */
export function QuickSettingsTile({ device, state, setState }) {
  const config = parseConfig(state.configText);

  function saveMappingEnabled(mappingEnabled) {
    setState({ configText: JSON.stringify({ ...config, settings: { ...config.settings, mappingEnabled } }) });
    device.events.emit('configChange');
  }

  return (
    <Switch
      label="Quick Settings tile"
      isOn={config?.settings?.mappingEnabled === true}
      isDisabled={!config?.settings}
      onChange={saveMappingEnabled}
    />
  );
}
