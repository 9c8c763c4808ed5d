import { getMissingPermission } from '../configuration/actionCatalog';
import { getBindingProblem, getLaunchedPackage, getLinkHost } from '../configuration/bindings';
import { listStateOverrides } from '../configuration/conditions';
import { isLearnedKey } from '../configuration/learnedKeys';

/** `button` is an entry of `config.buttons`. */
export function getButtonName(t, button) {
  return isLearnedKey(button.buttonId)
    ? button.label || t('learnedKeys.unnamed')
    : t(`buttons.${button.buttonId}.name`);
}

export function getConditionName(t, condition) {
  return condition.type === 'app'
    ? t('appBindings.inApp', { app: condition.label || condition.packageName })
    : t(`conditions.${condition.type}.name`);
}

/** Names the choice that leaves a gesture of an override without a binding of its own. */
export function getInheritedLabel(t, condition) {
  return t(condition.type === 'app' ? 'appBindings.inherited' : 'overrides.inherited');
}

export function getBindingLabel(t, binding) {
  if (binding.actionType === 'open_link') return t('bindingLabels.link', { host: getLinkHost(binding.param) });
  if (binding.actionType === 'send_broadcast') return t('bindingLabels.broadcast', { name: binding.param });
  if (binding.actionType === 'volume') return t(`volumeDirections.${binding.param}`);
  const launchedPackage = getLaunchedPackage(binding);
  if (launchedPackage) return binding.label || launchedPackage;
  return t(`actions.${binding.actionType}.name`);
}

export function getProblemMessage(t, binding, problem, status) {
  if (problem === 'unsupported') return t(`actions.${binding.actionType}.unsupported`);
  if (problem === 'permissionMissing') {
    return t(`permissions.${getMissingPermission(binding.actionType, status)}.needed`);
  }
  return t('problems.notInstalled');
}

/** Returns each distinct reason why one of `bindings` cannot run. */
export function listProblemMessages(t, bindings, status, missingPackages) {
  const messages = bindings.flatMap((binding) => {
    const problem = getBindingProblem(binding, status, missingPackages);
    return problem ? [getProblemMessage(t, binding, problem, status)] : [];
  });
  return [...new Set(messages)];
}

/** Returns an instruction such as "Hold Volume Down". It does not name the target's condition. */
export function formatTarget(t, buttons, { buttonId, gesture, buttonIds }) {
  if (!buttonIds) return t(`gestures.${gesture}.instruction`, { button: getButtonName(t, buttons[buttonId]) });
  const [first, second] = buttonIds.map((id) => getButtonName(t, buttons[id]));
  return t('chords.instruction', { first, second });
}

/** `buttonIds` are the two buttons of a chord. */
export function getChordName(t, buttons, buttonIds) {
  const [first, second] = buttonIds.map((buttonId) => getButtonName(t, buttons[buttonId]));
  return t('chords.name', { first, second });
}

/** Joins `items` with the language's separator. Hermes has no Intl.ListFormat. */
export function formatList(t, items) {
  return items.join(t('common.listSeparator'));
}

export function formatAppCount(t, appCount) {
  return appCount > 0 ? t('common.appCount', { count: appCount }) : t('common.none');
}

/** Names the conditions other than an app under which `button` has bindings of its own. */
export function formatStateConditions(t, button) {
  const names = listStateOverrides(button).map(({ condition }) => getConditionName(t, condition));
  return names.length > 0 ? formatList(t, names) : t('common.none');
}
