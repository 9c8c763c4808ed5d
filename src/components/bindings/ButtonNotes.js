import { useTranslation } from 'react-i18next';

import { hasCustomBinding, VOLUME_BUTTON_IDS } from '../../utils/configuration/buttons';
import { isTypingKeyCode } from '../../utils/configuration/learnedKeys';
import { Note } from '../base/Note';

/** The platform's limits, as far as they apply to the bindings of `button`, in general or under `conditionType`. */
export function ButtonNotes({ button, conditionType, doubleTapMs, status }) {
  const { t } = useTranslation();
  const { buttonId, key, single, double, triple } = button;
  const isSingleDefault = single.actionType === 'default';
  const hasTripleTap = triple.actionType !== 'default';
  // The Default tap of a learned key passes through at key-down.
  const isSingleEmulated = single.actionType !== 'none' && !(key && isSingleDefault);
  const isInUse = hasCustomBinding(button) || button.debounceMs > 0;

  return (
    <>
      {key && <Note icon="call-split">{t(isSingleDefault ? 'notes.keyPassed' : 'notes.keyConsumed')}</Note>}
      {key && isTypingKeyCode(key.keyCode) && <Note icon="lock-outline">{t('notes.typingKey')}</Note>}
      {buttonId === 'headset' && (
        <Note icon="headset">{t(status.isHeadsetConnected ? 'notes.headset' : 'notes.headsetMissing')}</Note>
      )}
      {isSingleEmulated && (double.actionType !== 'default' || hasTripleTap) && (
        <Note icon="timer-sand">{t('notes.singleTapWait', { doubleTapMs })}</Note>
      )}
      {hasTripleTap && <Note icon="dots-horizontal">{t('notes.doubleTapWait', { doubleTapMs })}</Note>}
      {conditionType === 'call' && [...VOLUME_BUTTON_IDS, 'headset'].includes(buttonId) && (
        <Note icon="phone-ring-outline">{t('notes.ringing')}</Note>
      )}
      {!conditionType && isInUse && <Note icon="apps">{t('notes.inAppUse')}</Note>}
      <Note icon="cellphone">{t(conditionType === 'screen_off' ? 'notes.screenOff' : 'notes.screenOn')}</Note>
    </>
  );
}
