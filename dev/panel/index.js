import { createRoot } from 'react-dom/client';
import { createDevice } from '../device/createDevice';
import { openSimulatorChannel } from '../device/openSimulatorChannel';
import { PreviewPage } from './PreviewPage';

// The phone's iframe and the browser harness reach the device through this property.
window.device = createDevice(openSimulatorChannel());

createRoot(document.getElementById('root')).render(<PreviewPage device={window.device} />);
