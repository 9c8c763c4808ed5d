import { formatList, getConditionName } from './bindingTexts';

const MAX_LISTED_CONDITION_COUNT = 3;

/** Names the first few of `conditions`, and counts the rest. */
export function formatConditions(t, conditions) {
  const names = conditions.slice(0, MAX_LISTED_CONDITION_COUNT).map((condition) => getConditionName(t, condition));
  const count = conditions.length - names.length;
  return formatList(t, count > 0 ? [...names, t('safety.moreConditions', { count })] : names);
}

/** Returns one line for each result of listLostJobs. */
export function formatLostJobs(t, lostJobs) {
  const formatLostJob = ({ jobId, conditions }) =>
    conditions.length === 0
      ? t(`safety.jobs.${jobId}.lost`)
      : t(`safety.jobs.${jobId}.lostSometimes`, { conditions: formatConditions(t, conditions) });
  return lostJobs.map(formatLostJob).join('\n');
}
