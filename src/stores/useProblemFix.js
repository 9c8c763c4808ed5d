import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMissingPermission } from '../utils/configuration/actionCatalog';
import { getBindingProblem } from '../utils/configuration/bindings';
import { getProblemMessage } from '../utils/text/bindingTexts';
import { useDeviceStore, useMissingPackages, useStatus } from './storeHooks';

/** Returns `getProblemFix(target, binding)`: { message, fixLabel, applyFix }, or null if `binding` can run. */
export function useProblemFix() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const requestPermission = useDeviceStore((state) => state.requestPermission);

  return function getProblemFix(target, binding) {
    const problem = getBindingProblem(binding, status, missingPackages);
    if (!problem) return null;
    const message = getProblemMessage(t, binding, problem, status);
    if (problem === 'permissionMissing') {
      const permissionId = getMissingPermission(binding.actionType, status);
      return { message, fixLabel: t('problems.allow'), applyFix: () => requestPermission(permissionId) };
    }
    return { message, fixLabel: t('problems.change'), applyFix: () => navigation.navigate('ActionPicker', { target }) };
  };
}
