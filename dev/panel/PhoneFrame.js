import { APP_PACKAGE, getAppLabel } from '../device/deviceStore';
import { Icon } from './controls';

/** Describes what hides Rebutton, with the state change that removes it. */
function getCover(state) {
  if (!state.isScreenOn) return { title: 'Screen off', actionLabel: 'Turn screen on', change: { isScreenOn: true } };
  if (state.systemOverlay) return { title: state.systemOverlay, actionLabel: 'Close', change: { systemOverlay: null } };
  if (state.keyguardLocked) return { title: 'Lock screen', actionLabel: 'Unlock', change: { keyguardLocked: false } };
  if (state.foregroundPackage === APP_PACKAGE) return null;
  const title = getAppLabel(state, state.foregroundPackage);
  return { title, actionLabel: 'Open Rebutton', change: { foregroundPackage: APP_PACKAGE } };
}

export function PhoneFrame({ state, setState }) {
  const cover = getCover(state);
  return (
    <div className="phone" data-testid="phone" style={{ width: state.phoneWidth, height: state.phoneHeight }}>
      <iframe title="Rebutton" src="./phone.html" />
      {cover && (
        <div className="cover">
          <h2>{cover.title}</h2>
          <button onClick={() => setState(cover.change)}>{cover.actionLabel}</button>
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
