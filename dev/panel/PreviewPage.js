import { useStore } from 'zustand';
import { DeviceControls } from './DeviceControls';
import { HardwareButtons } from './HardwareButtons';
import { NotificationList } from './NotificationList';
import { PhoneFrame } from './PhoneFrame';
import { Results } from './Results';
import { SystemScreen } from './SystemScreen';

const ENGINE_STATUS_LABELS = {
  stopped: 'Engine not started',
  starting: 'Engine starting…',
  ready: 'Engine ready',
  failed: 'Engine not available',
};

export function PreviewPage({ device }) {
  const state = useStore(device.store);
  const props = { device, state, setState: device.store.setState };
  return (
    <main>
      <PhoneFrame {...props} />
      <aside aria-label="Preview panel">
        <header>
          <h1>Rebutton preview</h1>
          <span className={`engine-status ${state.engineStatus}`}>{ENGINE_STATUS_LABELS[state.engineStatus]}</span>
        </header>
        {state.engineFailure && <pre role="alert">{state.engineFailure}</pre>}
        <div className="column">
          <HardwareButtons {...props} />
          {state.systemScreen && <SystemScreen {...props} />}
          <NotificationList {...props} />
          <Results {...props} />
        </div>
        <div className="column">
          <DeviceControls {...props} />
        </div>
      </aside>
    </main>
  );
}
