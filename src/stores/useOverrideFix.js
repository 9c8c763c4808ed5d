import { useTranslation } from 'react-i18next';

import { listOverrideBindings } from '../utils/configuration/configUpdates';
import { getBindingLabel } from '../utils/text/bindingTexts';
import { useProblemFix } from './useProblemFix';

/** Returns `getOverrideFix(buttonId, overrides)`: the fix of their first problem, named with its action, or null. */
export function useOverrideFix() {
  const { t } = useTranslation();
  const getProblemFix = useProblemFix();

  return function getOverrideFix(buttonId, overrides) {
    for (const { target, binding } of listOverrideBindings(buttonId, overrides)) {
      const fix = getProblemFix(target, binding);
      if (!fix) continue;
      return { ...fix, message: t('problems.ofAction', { action: getBindingLabel(t, binding), problem: fix.message }) };
    }
    return null;
  };
}
