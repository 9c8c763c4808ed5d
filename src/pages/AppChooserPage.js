import { useTranslation } from 'react-i18next';

import { AppRow } from '../components/choosers/AppRow';
import { Chooser } from '../components/choosers/Chooser';
import { useCommands, useConfig } from '../stores/storeHooks';
import { useInstalledApps } from '../stores/usePackageLists';
import { createAppLaunchBinding } from '../utils/configuration/bindings';
import { createAppCondition } from '../utils/configuration/conditions';
import { getBinding } from '../utils/configuration/targets';
import { useCloseRoute } from '../utils/hooks/useCloseRoute';

/** Chooses one app: the one that `target` launches or, given a `buttonId` instead, one to get per-app bindings. */
export function AppChooserPage({ navigation, route }) {
  const { t } = useTranslation();
  const { target, buttonId } = route.params;
  const config = useConfig();
  const { saveBinding } = useCommands();
  const closeRoute = useCloseRoute();
  const { loadState, items, reloadList } = useInstalledApps();
  const currentPackage = target && getBinding(config, target)?.param;

  async function selectApp({ packageName, label }) {
    const app = { packageName, label };
    if (!target) navigation.replace('Override', { buttonId, condition: createAppCondition(app) });
    else if (await saveBinding(target, createAppLaunchBinding(app))) closeRoute();
  }

  function renderRow(app) {
    const isCurrent = app.packageName === currentPackage;
    return (
      <AppRow
        app={app}
        role="radio"
        aria-checked={isCurrent}
        isHighlighted={isCurrent}
        trailingIcon={isCurrent ? 'check-circle' : null}
        onPress={() => selectApp(app)}
      />
    );
  }

  return (
    <Chooser
      kind="apps"
      title={t('chooser.apps.title')}
      loadState={loadState}
      items={items}
      renderRow={renderRow}
      onRetry={reloadList}
      onBack={navigation.goBack}
    />
  );
}
