import { AppRegistry } from 'react-native';
import App from '../src/App';
import { BackAwareNavigationContainer } from './phone/BackAwareNavigationContainer';
import { DialogContainer } from './phone/DialogContainer';
import { installAppState } from './phone/installAppState';
import { installBackHandler } from './phone/installBackHandler';
import { installFontScale } from './phone/installFontScale';
import { installTextInputState } from './phone/installTextInputState';
import { createServices } from './services/createServices';

// This entry runs in the phone's iframe. The parent page owns the simulated device.
const { device } = window.parent;

installAppState(device);
installBackHandler(device);
installFontScale(device);
installTextInputState();

AppRegistry.registerComponent('Rebutton', () => App);
AppRegistry.runApplication('Rebutton', {
  rootTag: document.getElementById('root'),
  initialProps: {
    services: createServices(device),
    DialogContainer,
    NavigationContainer: BackAwareNavigationContainer,
  },
});
