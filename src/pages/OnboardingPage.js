import { useTranslation } from 'react-i18next';

import { Page } from '../components/layout/Page';
import { PageContent } from '../components/layout/PageContent';
import { PageFooter } from '../components/layout/PageFooter';
import { TopBar } from '../components/layout/TopBar';
import { AccessibilityCard } from '../components/permissions/AccessibilityCard';
import { HelpRow } from '../components/permissions/HelpRow';
import { OnboardingHero } from '../components/permissions/OnboardingHero';
import { PermissionRow } from '../components/permissions/PermissionRow';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { RowGroup } from '../components/rows/RowGroup';
import { useConfigStore, useDeviceStore, useStatus } from '../stores/storeHooks';
import { useIsHeightConstrained } from '../utils/hooks/windowSize';
import { isServiceRunning, listAccessibilityHelpTopics, OPTIONAL_PERMISSION_IDS } from '../utils/permissions';

/** Serves the first launch as route "Onboarding", and every return visit as route "Permissions". */
export function OnboardingPage({ navigation, route }) {
  const { t } = useTranslation();
  const status = useStatus();
  const requestPermission = useDeviceStore((state) => state.requestPermission);
  const openSettings = useDeviceStore((state) => state.openSettings);
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const isReturnVisit = route.name === 'Permissions';
  const isRunning = isServiceRunning(status);
  const isHeightConstrained = useIsHeightConstrained();
  // The permission that a notification or a link asked for comes first, so that it is visible on any screen.
  const isRequested = (permissionId) => permissionId === route.params?.permissionId;
  const requestedIds = OPTIONAL_PERMISSION_IDS.filter(isRequested);

  // On the first launch, the router replaces this page once onboardingDone is set.
  function finishOnboarding() {
    updateSettings({ onboardingDone: true, accessibilitySkipped: !isRunning });
    if (isReturnVisit) navigation.goBack();
  }

  function renderPermission(permissionId) {
    return (
      <PermissionRow
        key={permissionId}
        permissionId={permissionId}
        status={status}
        isRequested={isRequested(permissionId)}
        onRequest={() => requestPermission(permissionId)}
      />
    );
  }

  const requestButton = isRunning
    ? null
    : {
        label: t(status.accessibility === 'stalled' ? 'common.openSettings' : 'permissions.accessibility.agree'),
        onPress: () => requestPermission('accessibility'),
      };
  // Where the end of the card is out of view, its button replaces Continue, which is disabled until then.
  const footerRequestButton = isHeightConstrained ? requestButton : null;

  return (
    <Page>
      {isReturnVisit && <TopBar title={t('onboarding.returnTitle')} onBack={navigation.goBack} />}
      <PageContent>
        {isReturnVisit ? <ServiceBanner status={status} /> : <OnboardingHero />}
        {requestedIds.length > 0 && <RowGroup>{requestedIds.map(renderPermission)}</RowGroup>}
        <RowGroup title={t('onboarding.required')}>
          <AccessibilityCard status={status} requestButton={isHeightConstrained ? null : requestButton} />
          {listAccessibilityHelpTopics(status).map((topicId) => (
            <HelpRow key={topicId} topicId={topicId} onOpenSettings={openSettings} />
          ))}
        </RowGroup>
        <RowGroup title={t('onboarding.optional')}>
          {OPTIONAL_PERMISSION_IDS.filter((permissionId) => !isRequested(permissionId)).map(renderPermission)}
        </RowGroup>
      </PageContent>
      <PageFooter
        primary={
          footerRequestButton ?? { label: t('common.continue'), isDisabled: !isRunning, onPress: finishOnboarding }
        }
        secondary={isRunning ? null : { label: t('onboarding.skip'), onPress: finishOnboarding }}
      />
    </Page>
  );
}
