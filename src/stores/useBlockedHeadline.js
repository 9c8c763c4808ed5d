import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getKeyDetection,
  isButtonRemapped,
  isButtonSuppressed,
  isButtonUnchecked,
} from '../utils/configuration/buttons';
import { isServiceRunning } from '../utils/permissions';
import { getButtonName } from '../utils/text/bindingTexts';
import { useCommands, useConfig, useStatus } from './storeHooks';

/** Returns the headline that says why no binding of `buttonIds` is known to run, with its fix, or else null. */
export function useBlockedHeadline(buttonIds) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useConfig();
  const status = useStatus();
  const { setMappingEnabled } = useCommands();

  function createHeadline(reason, icon, applyFix, buttonId) {
    const button = buttonId && getButtonName(t, config.buttons[buttonId]);
    return {
      icon,
      title: t(`blocked.${reason}.title`),
      message: t(`blocked.${reason}.message`, { button }),
      fix: applyFix && { fixLabel: t(`blocked.${reason}.fix`), applyFix },
    };
  }

  function createCheckHeadline(reason, icon, buttonId) {
    return createHeadline(reason, icon, () => navigation.navigate('KeyDetection', { buttonId }), buttonId);
  }

  const undetectableId = buttonIds.find((buttonId) => getKeyDetection(config, buttonId) === 'undetectable');
  if (undetectableId) return createCheckHeadline('undetectable', 'eye-off-outline', undetectableId);
  if (!buttonIds.some((buttonId) => isButtonRemapped(config, buttonId))) return null;
  if (!isServiceRunning(status)) {
    return createHeadline('serviceOff', 'alert-circle', () => navigation.navigate('Permissions'));
  }
  if (!config.settings.mappingEnabled) {
    return createHeadline('mappingOff', 'toggle-switch-off-outline', () => setMappingEnabled(true));
  }
  const suppressedId = buttonIds.find((buttonId) => isButtonSuppressed(config.buttons[buttonId]));
  if (suppressedId) return createHeadline('suppressed', 'cancel', null, suppressedId);
  const uncheckedId = buttonIds.find((buttonId) => isButtonUnchecked(config, buttonId));
  return uncheckedId ? createCheckHeadline('unchecked', 'help-circle-outline', uncheckedId) : null;
}
