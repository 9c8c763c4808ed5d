// Finds the essential jobs that an update leaves without a button.
// A context is a list of conditions that hold at the same time, in the engine's order of precedence.
import isEqual from 'fast-deep-equal';

import { createBinding } from '../configuration/bindings';
import { GESTURES, getKeyDetection, VOLUME_BUTTON_IDS } from '../configuration/buttons';
import { createAppCondition, getConditionKey } from '../configuration/conditions';
import { setSettings } from '../configuration/configUpdates';
import {
  ESSENTIAL_JOB_IDS,
  isDetachable,
  isJobPerformed,
  isSameAction,
  JOB_BINDINGS,
  listDistinctConditions,
} from './jobs';

const COMBINABLE_CONDITION_TYPES = ['call', 'app', 'lock_screen', 'media_playing'];
const DEFAULT_BINDING = createBinding('default');
// Ordered, so that a job which remains only on a detachable device counts as lost.
const AVAILABILITY = { none: 0, detachable: 1, builtIn: 2 };

/** Adds the Set `excludedPackages`, which the functions below read from every `config`. */
function indexExcludedPackages(config) {
  return { ...config, excludedPackages: new Set(config.settings.excludedPackages) };
}

/**
 * Returns { button, gesture, overrides, resultsByKey } for each gesture that performs `jobId` in some context.
 * `overrides` are those that set the gesture, and `resultsByKey` maps their condition keys to whether they perform it.
 */
function listJobGestures(config, jobId) {
  return Object.values(config.buttons).flatMap((button) =>
    GESTURES.flatMap((gesture) => {
      const isPerformedBy = (binding) => isJobPerformed(jobId, { buttonId: button.buttonId, gesture }, binding);
      const overrides = button.overrides.filter((override) => override[gesture]);
      const bindings = [DEFAULT_BINDING, button[gesture], ...overrides.map((override) => override[gesture])];
      if (!bindings.some(isPerformedBy)) return [];
      const results = overrides.map((override) => [
        getConditionKey(override.condition),
        isPerformedBy(override[gesture]),
      ]);
      return { button, gesture, overrides, resultsByKey: new Map(results) };
    }),
  );
}

/** Returns the conditions under which a job can be lost although it remains in general. */
function listRelevantConditions([config, nextConfig], jobGestures) {
  const addedPackages = [...nextConfig.excludedPackages].filter((name) => !config.excludedPackages.has(name));
  return listDistinctConditions([
    ...addedPackages.map((packageName) => createAppCondition({ packageName, label: '' })),
    ...jobGestures.flatMap(({ overrides }) => overrides.map(({ condition }) => condition)),
    { type: 'call' },
  ]);
}

/**
 * Groups the apps that affect `jobGestures` identically, so that one is checked for all. A state is its own group.
 * Returns a Map from the first condition of each group to the group.
 */
function groupConditions(configs, jobGestures) {
  const groupsByEffect = new Map();
  for (const condition of listRelevantConditions(configs, jobGestures)) {
    const conditionKey = getConditionKey(condition);
    const effect = [
      condition.type,
      ...configs.map(({ excludedPackages }) => excludedPackages.has(condition.packageName)),
      ...jobGestures.map(({ resultsByKey }) => resultsByKey.get(conditionKey)),
    ].join();
    if (!groupsByEffect.has(effect)) groupsByEffect.set(effect, []);
    groupsByEffect.get(effect).push(condition);
  }
  return new Map([...groupsByEffect.values()].map((group) => [group[0], group]));
}

/** Returns the combinations of `conditions` that can hold together, the shortest first. */
function listContexts(conditions) {
  const listConditions = (type) => conditions.filter((condition) => condition.type === type);

  let contexts = [[]];
  for (const addedConditions of COMBINABLE_CONDITION_TYPES.map(listConditions)) {
    contexts = contexts.flatMap((context) => [context, ...addedConditions.map((added) => [...context, added])]);
  }
  const screenOffContexts = listConditions('screen_off').map((condition) => [condition]);
  return [...contexts, ...screenOffContexts].sort((first, second) => first.length - second.length);
}

/**
 * Returns the `conditions` whose overrides the engine applies in `context`. In a pause, no chord applies, and of the
 * general bindings only the repairs of `keptJobIds`.
 */
function getApplicableBindings({ settings, excludedPackages }, context) {
  if (context.some(({ packageName }) => excludedPackages.has(packageName))) {
    return { conditions: [], isPaused: true, keptJobIds: ['volume_down'] };
  }
  const [first] = context;
  if (first?.type === 'screen_off') return { conditions: [first], isPaused: true, keptJobIds: VOLUME_BUTTON_IDS };
  if (first?.type === 'call' && settings.pauseOnCall) {
    return { conditions: [first], isPaused: true, keptJobIds: ESSENTIAL_JOB_IDS };
  }
  return { conditions: context, isPaused: false, keptJobIds: [] };
}

/** Returns a function from a context to the AVAILABILITY of `jobId` in it. */
function createAvailabilityLookup(config, jobGestures, brokenButtonIds, jobId) {
  const isJobBroken = brokenButtonIds.includes(jobId);
  if (!isJobBroken && getKeyDetection(config, jobId) === 'undetectable') return () => AVAILABILITY.builtIn;
  if (!config.settings.mappingEnabled) return () => (isJobBroken ? AVAILABILITY.none : AVAILABILITY.builtIn);

  const isUsable = ({ buttonId }) =>
    !brokenButtonIds.includes(buttonId) && getKeyDetection(config, buttonId) !== 'undetectable';
  const getAvailability = (buttons) => (buttons.some(isDetachable) ? AVAILABILITY.detachable : AVAILABILITY.builtIn);

  const chordAvailabilities = config.chords
    .filter(({ binding }) => isSameAction(binding, JOB_BINDINGS[jobId]))
    .map(({ buttonIds }) => buttonIds.map((buttonId) => config.buttons[buttonId]))
    .filter((buttons) => buttons.every(isUsable))
    .map(getAvailability);
  const chordAvailability = Math.max(AVAILABILITY.none, ...chordAvailabilities);
  const usableGestures = jobGestures.filter(({ button }) => isUsable(button));

  return (context) => {
    const { conditions, isPaused, keptJobIds } = getApplicableBindings(config, context);
    const conditionKeys = conditions.map(getConditionKey);
    const keptRepairs = keptJobIds.filter((id) => brokenButtonIds.includes(id)).map((id) => JOB_BINDINGS[id]);
    const isScreenOff = context[0]?.type === 'screen_off';

    function canPerformJob({ button, gesture, resultsByKey }) {
      const { buttonId } = button;
      if (isScreenOff && !VOLUME_BUTTON_IDS.includes(buttonId)) return false;
      const overridingKey = conditionKeys.find((conditionKey) => resultsByKey.has(conditionKey));
      if (overridingKey) return resultsByKey.get(overridingKey);
      const isApplied = !isPaused || keptRepairs.some((repair) => isSameAction(repair, button[gesture]));
      return isJobPerformed(jobId, { buttonId, gesture }, isApplied ? button[gesture] : DEFAULT_BINDING);
    }

    const availabilities = usableGestures.filter(canPerformJob).map(({ button }) => getAvailability([button]));
    return Math.max(isPaused ? AVAILABILITY.none : chordAvailability, ...availabilities);
  };
}

/** Returns the pairs of configurations to compare, each with the broken marks that hold for both. */
function listComparisons(configs) {
  // The Quick Settings tile turns remapping on without this check, so the bindings are also compared as if it were on.
  const enabledConfigs = configs.map((config) => setSettings(config, { mappingEnabled: true }));
  const pairs = configs.every(({ settings }) => settings.mappingEnabled) ? [configs] : [configs, enabledConfigs];
  // A broken mark describes the hardware, which no update changes. Either the old or the new marks are the true ones.
  const marks = configs.map(({ buttons }) => Object.keys(buttons).filter((buttonId) => buttons[buttonId].isBroken));
  const distinctMarks = isEqual(...marks) ? [marks[0]] : marks;
  return pairs.flatMap((pair) => distinctMarks.map((brokenButtonIds) => ({ pair, brokenButtonIds })));
}

function findLostJob(configs, jobId) {
  const gestureLists = configs.map((config) => listJobGestures(config, jobId));
  const lookupPairs = listComparisons(configs).map(({ pair, brokenButtonIds }) =>
    pair.map((config, index) => createAvailabilityLookup(config, gestureLists[index], brokenButtonIds, jobId)),
  );
  const isLost = (context) => lookupPairs.some(([getBefore, getAfter]) => getAfter(context) < getBefore(context));
  if (isLost([])) return { jobId, conditions: [] };

  const groups = groupConditions(configs, gestureLists.flat());
  const lostConditions = new Set();
  for (const context of listContexts([...groups.keys()])) {
    const isRelevant = context[0]?.type !== 'screen_off' || VOLUME_BUTTON_IDS.includes(jobId);
    const isReported = context.some((condition) => lostConditions.has(condition));
    if (isRelevant && !isReported && isLost(context)) context.forEach((condition) => lostConditions.add(condition));
  }
  const conditions = [...lostConditions].flatMap((condition) => groups.get(condition));
  return conditions.length > 0 ? { jobId, conditions } : undefined;
}

/**
 * Returns { jobId, conditions } for each essential job that a button performs in `config` and none does in
 * `nextConfig`. `conditions` is empty if the job is lost in general, and otherwise lists where it is lost.
 */
export function listLostJobs(config, nextConfig) {
  const configs = [config, nextConfig].map(indexExcludedPackages);
  return ESSENTIAL_JOB_IDS.flatMap((jobId) => findLostJob(configs, jobId) ?? []);
}
