import { useTranslation } from 'react-i18next';

import { getButtonIcon } from '../../utils/configuration/buttons';
import { LinkRow } from '../rows/LinkRow';

/** Opens the key check of each navigation button in `buttonIds`. */
export function KeyCheckRows({ buttonIds, onCheck }) {
  const { t } = useTranslation();
  return buttonIds.map((buttonId) => (
    <LinkRow
      key={buttonId}
      icon={getButtonIcon(buttonId)}
      title={t('keyDetection.title', { button: t(`buttons.${buttonId}.name`) })}
      description={t('keyDetection.linkDescription')}
      onPress={() => onCheck(buttonId)}
    />
  ));
}
