import { getBindingLabel, getLaunchedPackage } from './bindings';
import { BUTTON_ICONS, GESTURES, listBindings } from './buttons';
import { formatAppCount } from './formatAppCount';

const MAX_DETAIL_COUNT = 5;
const SETTING_ICONS = {
  mappingEnabled: 'toggle-switch-outline',
  longPressMs: 'gesture-tap-hold',
  doubleTapMs: 'gesture-double-tap',
  pauseInCamera: 'camera-outline',
  pauseOnCall: 'phone-outline',
  excludedPackages: 'apps',
  vibrationEnabled: 'vibrate',
};

function formatValue(t, field, value) {
  if (GESTURES.includes(field)) return getBindingLabel(t, value);
  if (Array.isArray(value)) return formatAppCount(t, value.length);
  if (typeof value === 'boolean' || field === 'debounceMs') return t(value ? 'common.on' : 'common.off');
  return t('common.milliseconds', { value });
}

// A label in a backup is untrusted, so the package that a binding really opens is shown with it.
function describeBinding(t, binding) {
  const packageName = getLaunchedPackage(binding);
  const label = getBindingLabel(t, binding);
  return packageName ? t('changes.labelWithPackage', { label, packageName }) : label;
}

function listDetails(t, { field, after }) {
  if (field === 'excludedPackages') return after;
  if (field === 'appBindings') {
    return after.map((appBinding) => {
      const bindings = listBindings({ ...appBinding, appBindings: [] });
      const actions = bindings.map((binding) => describeBinding(t, binding)).join(', ');
      return t('changes.appActions', { app: appBinding.label, actions });
    });
  }
  const packageName = GESTURES.includes(field) ? getLaunchedPackage(after) : null;
  return packageName ? [t('changes.opensPackage', { packageName })] : [];
}

/** Returns the icon and the texts that present `change` to the user. */
export function describeChange(t, change) {
  const { buttonId, field, before, after } = change;
  const fieldName = GESTURES.includes(field) ? t(`gestures.${field}.name`) : t(`changes.fields.${field}`);
  const details = listDetails(t, change);
  const hiddenCount = details.length - MAX_DETAIL_COUNT;

  return {
    icon: buttonId ? BUTTON_ICONS[buttonId] : SETTING_ICONS[field],
    title: buttonId ? t('changes.buttonField', { button: t(`buttons.${buttonId}.name`), field: fieldName }) : fieldName,
    before: formatValue(t, field, before),
    after: formatValue(t, field, after),
    details:
      hiddenCount > 0 ? [...details.slice(0, MAX_DETAIL_COUNT), t('changes.more', { count: hiddenCount })] : details,
  };
}
