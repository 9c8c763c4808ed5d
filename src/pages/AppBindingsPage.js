import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/base/EmptyState';
import { Note } from '../components/base/Note';
import { BindingSummary } from '../components/bindings/BindingSummary';
import { AppRow } from '../components/choosers/AppRow';
import { VirtualRowList } from '../components/choosers/VirtualRowList';
import { Page } from '../components/layout/Page';
import { PageContent } from '../components/layout/PageContent';
import { PageFooter } from '../components/layout/PageFooter';
import { TopBar } from '../components/layout/TopBar';
import { useConfigStore, useMissingPackages, useStatus } from '../stores/storeHooks';
import { useInstalledApps } from '../stores/usePackageLists';
import { listAppOverrides } from '../utils/configuration/conditions';
import { sortByLabel } from '../utils/text/sortByLabel';

/** Lists the apps in which one button has bindings of its own. */
export function AppBindingsPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const overrides = useConfigStore((state) => state.config.buttons[buttonId].overrides);
  const appBindings = useMemo(
    () => listAppOverrides({ overrides }).map((override) => ({ ...override, ...override.condition })),
    [overrides],
  );
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const { items: apps } = useInstalledApps();
  const iconUris = useMemo(() => new Map(apps.map((app) => [app.packageName, app.iconUri])), [apps]);
  const sortedAppBindings = useMemo(() => sortByLabel(appBindings), [appBindings]);
  const button = t(`buttons.${buttonId}.name`);

  function renderRow(appBinding) {
    const { packageName, label } = appBinding;
    return (
      <AppRow
        app={{ packageName, label, iconUri: iconUris.get(packageName) }}
        description={missingPackages.has(packageName) ? t('problems.notInstalled') : null}
        descriptionColor="error"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Override', { buttonId, condition: appBinding.condition })}
      >
        <BindingSummary bindings={appBinding} status={status} missingPackages={missingPackages} />
      </AppRow>
    );
  }

  return (
    <Page>
      <TopBar title={t('fields.appBindings')} onBack={navigation.goBack} />
      {appBindings.length > 0 ? (
        <VirtualRowList
          items={sortedAppBindings}
          header={<Note>{t('appBindings.explanation', { button })}</Note>}
          getKey={(appBinding) => appBinding.packageName}
          renderRow={renderRow}
        />
      ) : (
        <PageContent>
          <EmptyState
            icon="apps"
            title={t('appBindings.emptyTitle')}
            message={t('appBindings.emptyMessage', { button })}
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
