import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppRow } from '../components/choosers/AppRow';
import { Chooser } from '../components/choosers/Chooser';
import { useCommands, useFeedbackStore, useServices } from '../stores/storeHooks';
import { useShortcutProviders } from '../stores/usePackageLists';
import { createShortcutBinding } from '../utils/configuration/bindings';
import { isRouteOpen, useCloseRoute } from '../utils/hooks/useCloseRoute';

export function ShortcutChooserPage({ navigation, route }) {
  const { t } = useTranslation();
  const { packageService } = useServices();
  const { saveBinding } = useCommands();
  const showToast = useFeedbackStore((state) => state.showToast);
  const hideToast = useFeedbackStore((state) => state.hideToast);
  const closeRoute = useCloseRoute();
  const { loadState, items, reloadList } = useShortcutProviders();
  const [pendingProviderId, setPendingProviderId] = useState(null);

  async function bindShortcut({ providerId, appLabel }) {
    const result = await packageService.createShortcut(providerId);
    // A user who has left the chooser may have chosen another action since.
    if (!isRouteOpen(navigation, route.key)) return;
    if (!result.ok) showToast(t(`chooser.shortcuts.failures.${result.reason}`, { app: appLabel }), { isError: true });
    else if (await saveBinding(route.params.target, createShortcutBinding(result.shortcut))) closeRoute();
  }

  async function selectProvider(provider) {
    hideToast();
    setPendingProviderId(provider.providerId);
    await bindShortcut(provider);
    setPendingProviderId(null);
  }

  function renderRow(provider) {
    const isPending = provider.providerId === pendingProviderId;
    return (
      <AppRow
        app={provider}
        description={isPending ? t('chooser.shortcuts.waiting', { app: provider.appLabel }) : provider.appLabel}
        trailingIcon="chevron-right"
        isBusy={isPending}
        disabled={pendingProviderId !== null}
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
