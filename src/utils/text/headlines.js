// A headline is the { icon, title, message, fix } that a hero shows: what a press really does.
import { ACTIONS } from '../configuration/actionCatalog';
import { getLaunchedPackage, getLinkHost } from '../configuration/bindings';
import { getButtonIcon, hasCustomBinding, isButtonDisabled, PRIMARY_GESTURES } from '../configuration/buttons';
import { listButtonChords } from '../configuration/chords';
import { listAppOverrides } from '../configuration/conditions';
import { isLearnedKey } from '../configuration/learnedKeys';
import { formatTarget, getBindingLabel } from './bindingTexts';

// The first of these with an action gives the headline.
const HEADLINE_GESTURES = [...PRIMARY_GESTURES, 'triple'];

function formatGestureTitle(t, gesture, binding) {
  const action = getBindingLabel(t, binding);
  if (getLaunchedPackage(binding)) return t(`headlines.open.${gesture}`, { name: action });
  if (binding.actionType === 'open_link') return t(`headlines.open.${gesture}`, { name: getLinkHost(binding.param) });
  // An action whose name is a noun needs no sentences of its own.
  return t([`headlines.${binding.actionType}.${gesture}`, `headlines.other.${gesture}`], { action });
}

function describeSingleTap(t, { buttonId, single }) {
  if (single.actionType === 'none') return t('buttonDetail.hero.tapDoesNothing');
  if (single.actionType !== 'default') return t('buttonDetail.hero.tapReplaced');
  return isLearnedKey(buttonId) ? t('learnedKeys.defaultTap') : t(`buttons.${buttonId}.defaultTap`);
}

/** Returns the sentence that qualifies "Works as normal" or "Turned off", or null if it holds without exception. */
function describeExceptions(t, config, button) {
  const appCount = listAppOverrides(button).length;
  if (button.overrides.length > appCount) return t('buttonDetail.hero.exceptAtTimes');
  if (appCount > 0) return t('buttonDetail.hero.exceptInApps', { count: appCount });
  return listButtonChords(config, button.buttonId).length > 0 ? t('buttonDetail.hero.exceptInChords') : null;
}

function createDefaultHeadline(t, config, button) {
  const exceptions = describeExceptions(t, config, button);
  if (button.isBroken) {
    const message = exceptions ? t('buttonDetail.hero.brokenWithActions') : t('buttonDetail.hero.brokenMessage');
    return { icon: 'wrench-outline', title: t('buttonDetail.hero.brokenTitle'), message };
  }
  const message = t(button.debounceMs > 0 ? 'buttonDetail.hero.filteredMessage' : 'buttonDetail.hero.defaultMessage');
  return {
    icon: getButtonIcon(button.buttonId),
    title: t('buttonDetail.hero.defaultTitle'),
    message: exceptions ?? message,
  };
}

function createProblemHeadline(t, binding, fix) {
  const message = t('problems.cannotRun', { action: getBindingLabel(t, binding) });
  return { icon: 'alert-circle', title: fix.message, message, fix };
}

/** `getProblemFix` is the result of useProblemFix. */
export function createButtonHeadline(t, config, buttonId, getProblemFix) {
  const button = config.buttons[buttonId];
  if (!hasCustomBinding(button)) return createDefaultHeadline(t, config, button);
  if (isButtonDisabled(button)) {
    const message = describeExceptions(t, config, button) ?? t('buttonDetail.hero.disabledMessage');
    return { icon: 'cancel', title: t('buttonDetail.hero.disabledTitle'), message };
  }

  const gestures = HEADLINE_GESTURES.filter((gesture) => !['default', 'none'].includes(button[gesture].actionType));
  for (const gesture of gestures) {
    const fix = getProblemFix({ buttonId, gesture }, button[gesture]);
    if (fix) return createProblemHeadline(t, button[gesture], fix);
  }

  const message = describeSingleTap(t, button);
  if (gestures.length === 0) return { icon: 'cancel', title: t('buttonDetail.hero.partlyDisabledTitle'), message };
  const [gesture] = gestures;
  const binding = button[gesture];
  return { icon: ACTIONS[binding.actionType].icon, title: formatGestureTitle(t, gesture, binding), message };
}

export function createChordHeadline(t, config, { buttonIds, binding }, getProblemFix) {
  const fix = getProblemFix({ buttonIds }, binding);
  if (fix) return createProblemHeadline(t, binding, fix);
  return {
    icon: ACTIONS[binding.actionType].icon,
    title: getBindingLabel(t, binding),
    message: formatTarget(t, config.buttons, { buttonIds }),
  };
}
