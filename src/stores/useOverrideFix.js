import { useTranslation } from 'react-i18next';

import { canConditionApply } from '../utils/configuration/conditions';
import { listOverrideBindings } from '../utils/configuration/targets';
import { getBindingLabel, getConditionName } from '../utils/text/bindingTexts';
import { useCommands, useStatus } from './storeHooks';
import { useProblemFix } from './useProblemFix';

/** Returns `getOverrideFix(button, overrides)`: the fix of their first problem, named with its subject, or null. */
export function useOverrideFix() {
  const { t } = useTranslation();
  const status = useStatus();
  const { confirmAndRemoveOverride } = useCommands();
  const getProblemFix = useProblemFix();

  // A backup can bring an override that the screens do not offer.
  function createRemovalFix(buttonId, condition) {
    const problem = t(`conditions.${condition.type}.unsupported`);
    return {
      message: t('problems.named', { name: getConditionName(t, condition), problem }),
      fixLabel: t('overrides.removeConfirm'),
      applyFix: () => confirmAndRemoveOverride(buttonId, condition),
    };
  }

  return function getOverrideFix(button, overrides) {
    for (const { target, binding } of listOverrideBindings(button.buttonId, overrides)) {
      const { buttonId, condition } = target;
      if (!canConditionApply(button, condition.type, status)) return createRemovalFix(buttonId, condition);
      const fix = getProblemFix(target, binding);
      if (!fix) continue;
      return { ...fix, message: t('problems.named', { name: getBindingLabel(t, binding), problem: fix.message }) };
    }
    return null;
  };
}
