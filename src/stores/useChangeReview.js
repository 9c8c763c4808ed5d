import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyChanges } from '../utils/plans/applyChanges';
import { invertChanges } from '../utils/plans/configChanges';
import { useCommands, useConfigStore, useFeedbackStore } from './storeHooks';

/**
 * Applies and undoes the plan that `createPlan(config)` returns, which has a `changes` list. Memoize `createPlan`.
 * From the moment it is applied, the plan stays fixed, so that the page keeps showing what changed. The page must
 * therefore disable the plan's options while `isApplying`.
 * `isSaved` is also true for a plan that has nothing to change.
 */
export function useChangeReview(createPlan) {
  const { t } = useTranslation();
  const { saveChanges, setMappingEnabled } = useCommands();
  const config = useConfigStore((state) => state.config);
  const updateConfig = useConfigStore((state) => state.updateConfig);
  const showToast = useFeedbackStore((state) => state.showToast);
  const [fixedPlan, setFixedPlan] = useState(null);
  const [phase, setPhase] = useState('reviewing');
  const plan = useMemo(
    () => (phase === 'reviewing' ? createPlan(config) : fixedPlan),
    [phase, createPlan, config, fixedPlan],
  );
  const isApplied = phase === 'applied';

  async function applyPlan() {
    setFixedPlan(plan);
    setPhase('applying');
    const isSaved = await saveChanges(plan.changes);
    setPhase(isSaved ? 'applied' : 'reviewing');
    return isSaved;
  }

  // Undo skips the safety check: it restores what the user had a moment ago.
  async function undoPlan() {
    if (!(await updateConfig((latestConfig) => applyChanges(latestConfig, invertChanges(plan.changes))))) return;
    setPhase('reviewing');
    showToast(t('changes.undone'));
  }

  return {
    plan,
    isApplying: phase === 'applying',
    isApplied,
    isSaved: isApplied || plan.changes.length === 0,
    applyPlan,
    undoPlan,
    enableMapping: () => setMappingEnabled(true),
  };
}
