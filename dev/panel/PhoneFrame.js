import { APP_PACKAGE, getAppLabel } from '../device/deviceStore';
import { Icon } from './controls';

/** Describes the surface in front of Rebutton, with the state change that removes it. */
function getForegroundSurface(state) {
  if (!state.isScreenOn) return { title: 'Screen off', actionLabel: 'Turn screen on', change: { isScreenOn: true } };
  if (state.systemOverlay) return { title: state.systemOverlay, actionLabel: 'Close', change: { systemOverlay: null } };
  if (state.keyguardLocked) return { title: 'Lock screen', actionLabel: 'Unlock', change: { keyguardLocked: false } };
  if (state.foregroundPackage === APP_PACKAGE) return null;
  const title = getAppLabel(state, state.foregroundPackage);
  return { title, actionLabel: 'Open Rebutton', change: { foregroundPackage: APP_PACKAGE } };
}

export function PhoneFrame({ state, setState }) {
  const surface = getForegroundSurface(state);
  return (
    <div className="phone" data-testid="phone" style={{ width: state.phoneWidth, height: state.phoneHeight }}>
      <iframe title="Rebutton" src="./phone.html" />
      {surface && (
        <div className="foreground-surface">
          <h2>{surface.title}</h2>
          <button onClick={() => setState(surface.change)}>{surface.actionLabel}</button>
        </div>
      )}
      {state.toast && <div className="toast">{state.toast}</div>}
      <div className="status-bar" aria-hidden="true">
        <span>9:41</span>
        <Icon name="wifi" />
        <Icon name="battery" />
      </div>
      <div className="gesture-bar" />
    </div>
  );
}
