import { formatList, getBindingLabel, getConditionName } from './bindingTexts';

const MAX_LISTED_CONDITION_COUNT = 3;

/** Names the first few of `conditions`, and counts the rest. */
export function formatConditions(t, conditions) {
  const names = conditions.slice(0, MAX_LISTED_CONDITION_COUNT).map((condition) => getConditionName(t, condition));
  const count = conditions.length - names.length;
  return formatList(t, count > 0 ? [...names, t('safety.moreConditions', { count })] : names);
}

/** Returns one line for each result of listLostJobs. `appNames` names the excluded apps, which have no stored label. */
export function formatLostJobs(t, lostJobs, appNames) {
  const addAppName = (condition) => ({ ...condition, label: condition.label || appNames.get(condition.packageName) });
  const formatLostJob = ({ jobId, conditions }) =>
    conditions.length === 0
      ? t(`safety.jobs.${jobId}.lost`)
      : t(`safety.jobs.${jobId}.lostSometimes`, { conditions: formatConditions(t, conditions.map(addAppName)) });
  return lostJobs.map(formatLostJob).join('\n');
}

/** Names the action of an assignment, with the condition of its target. */
export function formatAssignedAction(t, { binding, target }) {
  const action = getBindingLabel(t, binding);
  if (!target.condition) return action;
  return t('plans.conditionalAction', { action, condition: getConditionName(t, target.condition) });
}

/** Says why a preset leaves out an entry. */
export function formatOmissionReason(t, { binding, target, unavailableReason, conflict }) {
  if (unavailableReason === 'unsupportedAction') return t(`actions.${binding.actionType}.unsupported`);
  if (conflict) return t(`presets.omissions.${conflict}`);
  return t(`presets.omissions.${unavailableReason}`, { button: t(`buttons.${target.buttonId}.name`) });
}
