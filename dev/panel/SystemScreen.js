const SYSTEM_SCREENS = {
  accessibility: { title: 'Allow Rebutton to use accessibility?', allowed: 'running', declined: 'off' },
  deviceAdmin: { title: 'Activate Rebutton as a device admin?', allowed: true, declined: false },
  notificationPolicy: { title: 'Allow Rebutton to control Do Not Disturb?', allowed: true, declined: false },
  notifications: { title: 'Allow Rebutton to send notifications?', allowed: true, declined: false },
  writeSettings: { title: 'Allow Rebutton to change system settings?', allowed: true, declined: false },
  appInfo: { title: 'App info' },
  battery: { title: 'Battery optimization' },
};

/** Stands in for the Android settings screen or prompt that the app opened. */
export function SystemScreen({ state, setState }) {
  const { title, allowed, declined } = SYSTEM_SCREENS[state.systemScreen];
  const answerRequest = (value) => setState({ [state.systemScreen]: value, systemScreen: null });
  return (
    <section role="dialog" aria-label="Android settings" className="system-screen">
      <h2>Android settings</h2>
      <strong>{title}</strong>
      {allowed ? (
        <div className="actions">
          <button onClick={() => answerRequest(declined)}>Decline</button>
          <button onClick={() => answerRequest(allowed)}>Allow</button>
        </div>
      ) : (
        <div className="actions">
          <button onClick={() => setState({ systemScreen: null })}>Close</button>
        </div>
      )}
    </section>
  );
}
