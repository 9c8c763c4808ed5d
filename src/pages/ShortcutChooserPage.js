import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { AppRow } from '../components/choosers/AppRow';
import { Chooser } from '../components/choosers/Chooser';
import { Page } from '../components/layout/Page';
import { TopBar } from '../components/layout/TopBar';
import { useCommands, useFeedbackStore, useServices } from '../stores/storeHooks';
import { useShortcutProviders } from '../stores/usePackageLists';
import { createShortcutBinding } from '../utils/bindings';

export function ShortcutChooserPage({ navigation, route }) {
  const { t } = useTranslation();
  const { packageService } = useServices();
  const { saveBinding } = useCommands();
  const showToast = useFeedbackStore((state) => state.showToast);
  const { loadState, items, reloadList } = useShortcutProviders();

  async function selectProvider({ providerId, appLabel }) {
    const result = await packageService.createShortcut(providerId);
    if (!result.ok) {
      showToast(t(`chooser.shortcuts.failures.${result.reason}`, { app: appLabel }), { isError: true });
      return;
    }
    const isSaved = await saveBinding(route.params.target, createShortcutBinding(result.shortcut));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page>
      <TopBar title={t('chooser.shortcuts.title')} onBack={navigation.goBack} />
      <Chooser
        kind="shortcuts"
        loadState={loadState}
        items={items}
        header={<Note>{t('chooser.shortcuts.explanation')}</Note>}
        renderRow={(provider) => (
          <AppRow
            app={provider}
            description={provider.appLabel}
            trailingIcon="chevron-right"
            onPress={() => selectProvider(provider)}
          />
        )}
        onRetry={reloadList}
      />
    </Page>
  );
}
