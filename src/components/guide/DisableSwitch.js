import { useTranslation } from 'react-i18next';

import { getKeyDetection } from '../../utils/configuration/buttons';
import { getButtonName } from '../../utils/text/bindingTexts';
import { Note } from '../base/Note';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

/** The choice to disable a button that presses itself. */
export function DisableSwitch({ config, buttonId, isOn, isDisabled, onChange }) {
  const { t } = useTranslation();
  const keyDetection = getKeyDetection(config, buttonId);
  const isUndetectable = keyDetection === 'undetectable';
  const button = getButtonName(t, config.buttons[buttonId]);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="cancel"
          title={t('guide.disableTitle')}
          description={t(isUndetectable ? 'guide.disableUnavailable' : 'guide.disableDescription', { button })}
          isOn={isOn}
          isDisabled={isDisabled || (isUndetectable && !isOn)}
          onChange={onChange}
        />
      </RowGroup>
      {isOn && keyDetection === 'unknown' && <Note>{t('guide.disableCaveat')}</Note>}
    </>
  );
}
