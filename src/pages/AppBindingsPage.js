import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/base/EmptyState';
import { Note } from '../components/base/Note';
import { BindingSummary } from '../components/bindings/BindingSummary';
import { ProblemText } from '../components/bindings/ProblemText';
import { AppRow } from '../components/choosers/AppRow';
import { VirtualRowList } from '../components/choosers/VirtualRowList';
import { Page } from '../components/layout/Page';
import { PageContent } from '../components/layout/PageContent';
import { PageFooter } from '../components/layout/PageFooter';
import { TopBar } from '../components/layout/TopBar';
import { FixableRow } from '../components/rows/FixableRow';
import { useCommands, useConfigStore, useMissingPackages, useStatus } from '../stores/storeHooks';
import { useBlockedHeadline } from '../stores/useBlockedHeadline';
import { useOverrideFix } from '../stores/useOverrideFix';
import { useInstalledApps } from '../stores/usePackageLists';
import { listAppOverrides } from '../utils/configuration/conditions';
import { getButtonName } from '../utils/text/bindingTexts';
import { sortByLabel } from '../utils/text/sortByLabel';

/** Lists the apps in which one button has bindings of its own. */
export function AppBindingsPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const button = useConfigStore((state) => state.config.buttons[buttonId]);
  const excludedPackages = useConfigStore((state) => state.config.settings.excludedPackages);
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const { confirmAndRemoveOverride } = useCommands();
  const getOverrideFix = useOverrideFix();
  const blockedHeadline = useBlockedHeadline([buttonId]);
  const { items: apps } = useInstalledApps();
  const iconUris = useMemo(() => new Map(apps.map((app) => [app.packageName, app.iconUri])), [apps]);
  const items = useMemo(
    () => sortByLabel(listAppOverrides(button).map((override) => ({ ...override.condition, override }))),
    [button],
  );
  const buttonName = getButtonName(t, button);

  function getAppFix({ packageName, override }) {
    if (missingPackages.has(packageName)) {
      const applyFix = () => confirmAndRemoveOverride(buttonId, override.condition);
      return { message: t('problems.notInstalled'), fixLabel: t('overrides.removeConfirm'), applyFix };
    }
    if (excludedPackages.includes(packageName)) {
      const applyFix = () => navigation.navigate('ExcludedApps');
      return { message: t('appBindings.excluded'), fixLabel: t('problems.change'), applyFix };
    }
    return getOverrideFix(button, [override]);
  }

  function renderRow(item) {
    const { packageName, label, override } = item;
    const fix = getAppFix(item);
    return (
      <FixableRow fix={fix}>
        <AppRow
          app={{ packageName, label, iconUri: iconUris.get(packageName) }}
          trailingIcon={fix ? null : 'chevron-right'}
          onPress={() => navigation.navigate('Override', { buttonId, condition: override.condition })}
        >
          <BindingSummary bindings={override} status={status} missingPackages={missingPackages} />
          <ProblemText fix={fix} />
        </AppRow>
      </FixableRow>
    );
  }

  return (
    <Page>
      <TopBar title={t('fields.appBindings')} onBack={navigation.goBack} />
      {items.length > 0 ? (
        <VirtualRowList
          items={items}
          header={<Note>{blockedHeadline?.message ?? t('appBindings.explanation', { button: buttonName })}</Note>}
          getKey={(item) => item.packageName}
          renderRow={renderRow}
        />
      ) : (
        <PageContent>
          <EmptyState
            icon="apps"
            title={t('appBindings.emptyTitle')}
            message={t('appBindings.emptyMessage', { button: buttonName })}
          />
        </PageContent>
      )}
      <PageFooter
        primary={{
          label: t('appBindings.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('AppChooser', { buttonId }),
        }}
      />
    </Page>
  );
}
