import { useTranslation } from 'react-i18next';

import { hasCustomBinding } from '../../utils/configuration/buttons';
import { Note } from '../base/Note';

/** The platform's limits, as far as they apply to `button` as it is set up. */
export function ButtonNotes({ button, settings, status }) {
  const { t } = useTranslation();
  const isHeadset = button.buttonId === 'headset';

  return (
    <>
      {!settings.mappingEnabled && <Note icon="toggle-switch-off-outline">{t('notes.mappingOff')}</Note>}
      {isHeadset && (
        <Note icon="headset">{t(status.isHeadsetConnected ? 'notes.headset' : 'notes.headsetMissing')}</Note>
      )}
      {button.double.actionType !== 'default' && button.single.actionType !== 'none' && (
        <Note icon="timer-sand">{t('notes.singleTapWait', { doubleTapMs: settings.doubleTapMs })}</Note>
      )}
      {(hasCustomBinding(button) || button.debounceMs > 0) && <Note icon="apps">{t('notes.inAppUse')}</Note>}
      <Note icon="cellphone">{t('notes.screenOn')}</Note>
    </>
  );
}
