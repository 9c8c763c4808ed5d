import notifee from '@notifee/react-native';
import { NavigationContainer } from '@react-navigation/native';
import { AppRegistry } from 'react-native';
import Dialog from 'react-native-dialog';
import { name as appName } from './app.json';
import { createServices } from './src/api/createServices';
import { installErrorHandler } from './src/api/installErrorHandler';
import { PERMISSION_NOTIFICATION_TASK } from './src/api/notificationService';
import App from './src/App';

const services = createServices();
const { notificationService, telemetry } = services;

function Root() {
  return <App services={services} DialogContainer={Dialog.Container} NavigationContainer={NavigationContainer} />;
}

installErrorHandler(telemetry);
notifee.onBackgroundEvent(notificationService.receiveEvent);
AppRegistry.registerHeadlessTask(PERMISSION_NOTIFICATION_TASK, () => notificationService.updateNotification);
AppRegistry.registerComponent(appName, () => Root);
