import { useTranslation } from 'react-i18next';

import { NAVIGATION_BUTTON_IDS } from '../../utils/configuration/buttons';
import { findJobId } from '../../utils/plans/jobs';
import { getBindingLabel } from '../../utils/text/bindingTexts';
import { OfferCard } from './OfferCard';

/** Offers the `single` binding of Back, Home or Recents for the long press, while `long` still does the old job. */
export function SlowPressOffer({ buttonId, single, long, onAccept }) {
  const { t } = useTranslation();
  const isTapReplaced = single.actionType !== 'default' && findJobId(single) !== buttonId;
  if (!NAVIGATION_BUTTON_IDS.includes(buttonId) || !isTapReplaced || long.actionType !== 'default') return null;

  return (
    <OfferCard
      title={t(`slowPress.titles.${buttonId}`)}
      message={t('slowPress.message', { action: getBindingLabel(t, single) })}
      actionLabel={t('slowPress.accept')}
      onAction={() => onAccept(single)}
    />
  );
}
