import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppRow } from '../components/choosers/AppRow';
import { Chooser } from '../components/choosers/Chooser';
import { useCommands, useFeedbackStore, useServices } from '../stores/storeHooks';
import { useShortcutProviders } from '../stores/usePackageLists';
import { createShortcutBinding } from '../utils/configuration/bindings';
import { ignoreConcurrentCalls } from '../utils/ignoreConcurrentCalls';

export function ShortcutChooserPage({ navigation, route }) {
  const { t } = useTranslation();
  const { packageService } = useServices();
  const { saveBinding } = useCommands();
  const showToast = useFeedbackStore((state) => state.showToast);
  const { loadState, items, reloadList } = useShortcutProviders();
  const [createShortcut] = useState(() =>
    ignoreConcurrentCalls((providerId) => packageService.createShortcut(providerId)),
  );

  async function selectProvider({ providerId, appLabel }) {
    const result = await createShortcut(providerId);
    if (result === null) return;
    if (!result.ok) {
      showToast(t(`chooser.shortcuts.failures.${result.reason}`, { app: appLabel }), { isError: true });
      return;
    }
    const isSaved = await saveBinding(route.params.target, createShortcutBinding(result.shortcut));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  function renderRow(provider) {
    return (
      <AppRow
        app={provider}
        description={provider.appLabel}
        trailingIcon="chevron-right"
        onPress={() => selectProvider(provider)}
      />
    );
  }

  return (
    <Chooser
      kind="shortcuts"
      title={t('chooser.shortcuts.title')}
      explanation={t('chooser.shortcuts.explanation')}
      loadState={loadState}
      items={items}
      renderRow={renderRow}
      onRetry={reloadList}
      onBack={navigation.goBack}
    />
  );
}
