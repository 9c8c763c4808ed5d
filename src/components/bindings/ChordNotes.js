import { useTranslation } from 'react-i18next';

import { VOLUME_BUTTON_IDS } from '../../utils/configuration/buttons';
import { Note } from '../base/Note';

export function ChordNotes({ buttonIds, hasUnusableButton }) {
  const { t } = useTranslation();
  const hasBothVolumeKeys = VOLUME_BUTTON_IDS.every((buttonId) => buttonIds.includes(buttonId));
  return (
    <>
      {hasBothVolumeKeys && <Note icon="human">{t('chords.accessibilityShortcut')}</Note>}
      {hasUnusableButton && <Note icon="cancel">{t('chords.greyedOut')}</Note>}
      <Note icon="cellphone">{t('chords.screenOn')}</Note>
    </>
  );
}
