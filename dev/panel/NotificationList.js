import translations from '../../src/utils/text/locales/en.json';
import { APP_PACKAGE } from '../device/deviceStore';
import { cancelNotification } from '../device/notifications';
import { Section } from './controls';

export function NotificationList({ device, state, setState }) {
  function openNotification(permissionId) {
    // The accessibility notification is persistent: it stays until the service returns.
    if (permissionId !== 'accessibility') cancelNotification(device.store, permissionId);
    setState({ foregroundPackage: APP_PACKAGE, systemScreen: null, systemOverlay: null });
    device.events.emit('notificationOpen', permissionId);
  }

  return (
    <Section title="Notifications">
      {state.postedNotifications.length === 0 && <p>None</p>}
      {state.postedNotifications.map((permissionId) => (
        <button key={permissionId} className="notification" onClick={() => openNotification(permissionId)}>
          <strong>{translations.notifications[permissionId].title}</strong>
          {translations.notifications[permissionId].body}
        </button>
      ))}
    </Section>
  );
}
