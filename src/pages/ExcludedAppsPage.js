import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppRow } from '../components/choosers/AppRow';
import { Chooser } from '../components/choosers/Chooser';
import { useCommands, useConfigStore } from '../stores/storeHooks';
import { useInstalledApps } from '../stores/usePackageLists';
import { useUnsavedChanges } from '../stores/useUnsavedChanges';
import { setSettings } from '../utils/configuration/configUpdates';
import { hasSameMembers } from '../utils/hasSameMembers';

/** Lists the excluded apps first, including those that are no longer installed. */
function listExcludedFirst(apps, excludedPackages) {
  const installedPackages = new Set(apps.map(({ packageName }) => packageName));
  const missingApps = [...excludedPackages]
    .filter((packageName) => !installedPackages.has(packageName))
    .map((packageName) => ({ packageName, label: packageName, isMissing: true }));
  return [
    ...apps.filter(({ packageName }) => excludedPackages.has(packageName)),
    ...missingApps,
    ...apps.filter(({ packageName }) => !excludedPackages.has(packageName)),
  ];
}

/** The App Chooser with multiple selection. */
export function ExcludedAppsPage({ navigation }) {
  const { t } = useTranslation();
  const storedPackages = useConfigStore((state) => state.config.settings.excludedPackages);
  const hasBrokenButton = useConfigStore(({ config }) =>
    Object.values(config.buttons).some(({ isBroken }) => isBroken),
  );
  const { saveUpdate } = useCommands();
  const { loadState, items, reloadList } = useInstalledApps();
  // The order follows the selection at opening, so that a row does not move when it is toggled.
  const [initialPackages] = useState(() => new Set(storedPackages));
  const [selectedPackages, setSelectedPackages] = useState(initialPackages);
  const apps = useMemo(() => listExcludedFirst(items, initialPackages), [items, initialPackages]);
  // The stored list is no reference, because the store shows a pending save as if it had succeeded.
  const hasChanges = !hasSameMembers(selectedPackages, [...initialPackages]);
  const { isSaving, saveAndClose } = useUnsavedChanges(hasChanges, t('excludedApps.discardMessage'));
  const saveSelection = () =>
    !hasChanges || saveUpdate((config) => setSettings(config, { excludedPackages: [...selectedPackages] }));

  function togglePackage(packageName) {
    const nextPackages = new Set(selectedPackages);
    if (!nextPackages.delete(packageName)) nextPackages.add(packageName);
    setSelectedPackages(nextPackages);
  }

  function renderRow(app) {
    const isSelected = selectedPackages.has(app.packageName);
    return (
      <AppRow
        app={app}
        role="checkbox"
        aria-checked={isSelected}
        isHighlighted={isSelected}
        disabled={isSaving}
        description={app.isMissing ? t('excludedApps.missing') : null}
        trailingIcon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        onPress={() => togglePackage(app.packageName)}
      />
    );
  }

  const selectedCount = selectedPackages.size;
  const doneLabel = selectedCount > 0 ? t('excludedApps.done', { count: selectedCount }) : t('common.done');
  return (
    <Chooser
      kind="apps"
      title={t('fields.excludedPackages')}
      explanation={t(hasBrokenButton ? 'excludedApps.explanationWithRepair' : 'excludedApps.explanation')}
      loadState={loadState}
      items={apps}
      renderRow={renderRow}
      confirmButton={{ label: doneLabel, isDisabled: isSaving, onPress: () => saveAndClose(saveSelection) }}
      onRetry={reloadList}
      onBack={navigation.goBack}
    />
  );
}
