import { useTranslation } from 'react-i18next';

import { ACTIONS } from '../../utils/configuration/actionCatalog';
import { getButtonIcon, GESTURES, hasCustomBinding, isButtonDisabled } from '../../utils/configuration/buttons';
import { listAppOverrides } from '../../utils/configuration/conditions';
import { getBindingLabel } from '../../utils/text/bindingTexts';
import { Hero, HeroMessage } from '../layout/Hero';

function describeSingleTap(t, button) {
  const { buttonId, single } = button;
  if (single.actionType === 'default') return t(`buttons.${buttonId}.defaultTap`);
  if (single.actionType === 'none') return t('buttonDetail.hero.tapDoesNothing');
  return t('buttonDetail.hero.tapReplaced');
}

function describeButton(t, button) {
  const icon = getButtonIcon(button.buttonId);
  const appCount = listAppOverrides(button).length;
  const describeUniformButton = (messageKey) =>
    appCount > 0 ? t('buttonDetail.hero.exceptInApps', { count: appCount }) : t(messageKey);
  if (!hasCustomBinding(button)) {
    return {
      icon,
      title: t('buttonDetail.hero.defaultTitle'),
      message: describeUniformButton('buttonDetail.hero.defaultMessage'),
    };
  }
  if (isButtonDisabled(button)) {
    return {
      icon: 'cancel',
      title: t('buttonDetail.hero.disabledTitle'),
      message: describeUniformButton('buttonDetail.hero.disabledMessage'),
    };
  }

  const message = describeSingleTap(t, button);
  const gesture = GESTURES.find((name) => !['default', 'none'].includes(button[name].actionType));
  if (!gesture) return { icon: 'cancel', title: t('buttonDetail.hero.partlyDisabledTitle'), message };
  const binding = button[gesture];
  const purpose = t([`actions.${binding.actionType}.purpose`, 'buttonDetail.hero.purpose'], {
    action: getBindingLabel(t, binding),
  });
  const title = t(`gestures.${gesture}.headline`, { purpose });
  return { icon: ACTIONS[binding.actionType].icon, title, message };
}

/** Shows where the button is and what it does now. */
export function ButtonHero({ button }) {
  const { t } = useTranslation();
  return (
    <Hero buttonIds={[button.buttonId]}>
      <HeroMessage {...describeButton(t, button)} />
    </Hero>
  );
}
