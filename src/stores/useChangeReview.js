import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyChanges, invertChanges } from '../utils/plans/configChanges';
import { useCommands, useConfigStore, useFeedbackStore } from './storeHooks';

/**
 * Applies and undoes the plan that `createPlan(config)` returns, which has a `changes` list and can have
 * `hiddenChanges`, which are stored with them but not shown.
 * From the moment it is applied, the plan stays fixed, so that the page keeps showing what changed.
 */
export function useChangeReview(createPlan) {
  const { t } = useTranslation();
  const { saveChanges } = useCommands();
  const config = useConfigStore((state) => state.config);
  const updateConfig = useConfigStore((state) => state.updateConfig);
  const showToast = useFeedbackStore((state) => state.showToast);
  const [fixedPlan, setFixedPlan] = useState(null);
  const [phase, setPhase] = useState('reviewing');
  const plan = phase === 'reviewing' ? createPlan(config) : fixedPlan;
  const allChanges = [...plan.changes, ...(plan.hiddenChanges ?? [])];

  async function applyPlan() {
    setFixedPlan(plan);
    setPhase('applying');
    const isSaved = await saveChanges(allChanges);
    setPhase(isSaved ? 'applied' : 'reviewing');
    return isSaved;
  }

  async function undoPlan() {
    if (!(await updateConfig((latestConfig) => applyChanges(latestConfig, invertChanges(allChanges))))) return;
    setPhase('reviewing');
    showToast(t('changes.undone'));
  }

  return { plan, isApplying: phase === 'applying', isApplied: phase === 'applied', applyPlan, undoPlan };
}
