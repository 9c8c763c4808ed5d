import { useTranslation } from 'react-i18next';

import { isVolumeDoubleTap } from '../../utils/plans/replacementTargets';
import { Note } from '../base/Note';

/** The side effects and limits of a preset's `assignments`. */
export function PresetNotes({ buttons, presetId, assignments }) {
  const { t } = useTranslation();
  const targets = assignments.map(({ target }) => target);
  const hidesGeneralBinding = ({ buttonId, gesture, condition }) =>
    condition !== undefined && buttons[buttonId][gesture].actionType !== 'default';

  return (
    <>
      {targets.some(hidesGeneralBinding) && <Note icon="layers-outline">{t('presets.notes.generalBinding')}</Note>}
      {targets.some(({ buttonIds }) => buttonIds) && (
        <Note icon="human">{t('presets.notes.accessibilityShortcut')}</Note>
      )}
      {targets.filter(isVolumeDoubleTap).map(({ buttonId }) => (
        <Note key={buttonId} icon="alert-outline">
          {t('guide.notes.volumeDoubleTap', { button: t(`buttons.${buttonId}.name`) })}
        </Note>
      ))}
      {targets.some(({ gesture }) => gesture === 'triple') && (
        <Note icon="timer-sand">{t('presets.notes.tripleTapDelay')}</Note>
      )}
      <Note>{t(`presets.${presetId}.note`)}</Note>
      {targets.some(({ condition }) => condition?.type === 'screen_off') && (
        <Note icon="cellphone-off">{t('presets.notes.screenOff')}</Note>
      )}
    </>
  );
}
