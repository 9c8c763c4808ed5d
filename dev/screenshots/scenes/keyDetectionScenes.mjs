import { clickButtons, waitForText } from '../../browser/appSteps.mjs';
import { createScene } from './createScene.mjs';

function createCheckScene(endCheck) {
  return createScene({}, async (session) => {
    await clickButtons(session, 'Home', 'Long press');
    await waitForText(session, 'Press it now');
    await endCheck?.(session);
  });
}

export const KEY_DETECTION_SCENES = {
  'detection-waiting': createCheckScene(),
  'detection-detected': createCheckScene((session) => session.emitEvent('keyDetection', 'home')),
  'detection-not-detected': createCheckScene((session) => session.emitEvent('systemNavigation', 'home')),
  'detection-other-button': createCheckScene((session) => session.emitEvent('keyDetection', 'volume_up')),
  'detection-timed-out': createCheckScene((session) => waitForText(session, 'No press arrived')),
  'detection-interrupted': createCheckScene(async (session) => {
    await session.setDeviceState({ foregroundPackage: 'com.example.maps' });
    await session.setDeviceState({ foregroundPackage: 'app.rebutton' });
    await waitForText(session, 'The check was interrupted');
  }),
};
