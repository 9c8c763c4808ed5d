import { GESTURES } from '../configuration/buttons';
import { mapButtons } from '../configuration/configUpdates';
import { sanitizeLabel } from '../configuration/labels';
import { listTargetBindings } from '../configuration/targets';

/** Maps the package name of each of the installed `apps` to its name. */
export function indexAppNames(apps) {
  return new Map(apps.map(({ packageName, label }) => [packageName, sanitizeLabel(label)]));
}

/** Returns the packages for which `backup` holds an app name. */
export function listNamedPackages(backup) {
  const packageNames = listTargetBindings(backup).flatMap(({ target, binding }) => [
    target.condition?.packageName,
    binding.actionType === 'launch_app' && binding.param,
  ]);
  return [...new Set(packageNames.filter(Boolean))];
}

/**
 * Replaces the app names in the untrusted `backup` with `appNames`, so that no later screen shows a false one. The file
 * names only the `missingPackages`. An installed app that has no launcher icon is left with its package name.
 */
export function replaceAppNames(backup, appNames, missingPackages) {
  function renameApp(source, packageName) {
    return { ...source, label: appNames.get(packageName) ?? (missingPackages.has(packageName) ? source.label : '') };
  }
  const renameBinding = (binding) =>
    binding.actionType === 'launch_app' ? renameApp(binding, binding.param) : binding;

  function renameGestureBindings(source) {
    const gestures = GESTURES.filter((gesture) => source[gesture]);
    return { ...source, ...Object.fromEntries(gestures.map((gesture) => [gesture, renameBinding(source[gesture])])) };
  }

  function renameOverride(override) {
    const { condition } = override;
    const renamedCondition = condition.type === 'app' ? renameApp(condition, condition.packageName) : condition;
    return { ...renameGestureBindings(override), condition: renamedCondition };
  }

  return {
    ...mapButtons(backup, (button) => ({
      ...renameGestureBindings(button),
      overrides: button.overrides.map(renameOverride),
    })),
    chords: backup.chords.map((chord) => ({ ...chord, binding: renameBinding(chord.binding) })),
  };
}
