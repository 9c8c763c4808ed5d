import { useTranslation } from 'react-i18next';

import { hasCustomBinding, VOLUME_BUTTON_IDS } from '../../utils/configuration/buttons';
import { isTypingKey } from '../../utils/configuration/learnedKeys';
import { Note } from '../base/Note';

/** Returns the ID of the note that says whether the phone still receives a learned key. */
function getDeliveryNoteId({ single, overrides }, conditionType) {
  const isPassed = single.actionType === 'default';
  const hasException =
    !conditionType &&
    overrides.some((override) => override.single && isPassed !== (override.single.actionType === 'default'));
  if (hasException) return 'keyPassedSometimes';
  return isPassed ? 'keyPassed' : 'keyConsumed';
}

/** The platform's limits, as far as they apply to the bindings of `button`, in general or under `conditionType`. */
export function ButtonNotes({ button, conditionType, doubleTapMs, status }) {
  const { t } = useTranslation();
  const { buttonId, key, single, double, triple } = button;
  const isSingleDefault = single.actionType === 'default';
  const hasTripleTap = triple.actionType !== 'default';
  // The Default tap of a learned key passes through at key-down.
  const isSingleEmulated = single.actionType !== 'none' && !(key && isSingleDefault);
  const isInUse = hasCustomBinding(button) || button.debounceMs > 0;
  // The headline of any other condition says when it applies.
  const worksOnLockScreen = (!conditionType || conditionType === 'call') && !isTypingKey(button);

  return (
    <>
      {key && <Note icon="call-split">{t(`notes.${getDeliveryNoteId(button, conditionType)}`)}</Note>}
      {isTypingKey(button) && <Note icon="lock-outline">{t('notes.typingKey')}</Note>}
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
      {conditionType === 'screen_off' && <Note icon="cellphone">{t('notes.screenOff')}</Note>}
      {worksOnLockScreen && <Note icon="cellphone">{t('notes.screenOn')}</Note>}
    </>
  );
}
