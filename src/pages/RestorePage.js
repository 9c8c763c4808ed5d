import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/base/EmptyState';
import { Note } from '../components/base/Note';
import { ChangeRow } from '../components/changes/ChangeRow';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { Page } from '../components/layout/Page';
import { PageContent } from '../components/layout/PageContent';
import { TopBar } from '../components/layout/TopBar';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { ProblemRow } from '../components/restore/ProblemRow';
import { RestoreBanner } from '../components/restore/RestoreBanner';
import { VirtualRowGroups } from '../components/restore/VirtualRowGroups';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useCommands, useConfig, usePackageStore, useServices, useStatus } from '../stores/storeHooks';
import { useChangeReview } from '../stores/useChangeReview';
import { useProblemFix } from '../stores/useProblemFix';
import { listTargetBindings } from '../utils/configuration/targets';
import { listChangedBindings } from '../utils/plans/configChanges';
import { indexAppNames } from '../utils/plans/appNames';
import { planRestore } from '../utils/plans/restorePlan';
import { formatList, getButtonName } from '../utils/text/bindingTexts';

const UNVERIFIABLE_ACTION_TYPES = ['launch_shortcut', 'open_link', 'send_broadcast'];

function listProblems(config, getProblemFix) {
  return listTargetBindings(config)
    .map(({ target, binding }) => ({ target, binding, fix: getProblemFix(target, binding) }))
    .filter(({ fix }) => fix);
}

export function RestorePage({ navigation, route }) {
  const { t } = useTranslation();
  const { backup } = route.params;
  const { telemetry } = useServices();
  const { checkRestoredSize } = useCommands();
  const config = useConfig();
  const status = useStatus();
  const apps = usePackageStore((state) => state.apps.items);
  const appNames = useMemo(() => indexAppNames(apps), [apps]);
  const getProblemFix = useProblemFix();
  const [shouldRestoreMarks, setShouldRestoreMarks] = useState(true);
  const review = useChangeReview(
    useCallback(
      (currentConfig) => planRestore(currentConfig, backup, shouldRestoreMarks),
      [backup, shouldRestoreMarks],
    ),
  );
  const { isApplied } = review;
  const { changes, markedButtons } = review.plan;
  const problems = isApplied ? listProblems(config, getProblemFix) : [];

  async function restoreBackup() {
    if (checkRestoredSize(changes) && (await review.applyPlan())) telemetry.recordEvent('backup_restored');
  }

  function renderHeader() {
    const hasUnverifiableBinding = listChangedBindings(changes).some(({ binding }) =>
      UNVERIFIABLE_ACTION_TYPES.includes(binding.actionType),
    );
    const markedNames = markedButtons.map((button) => getButtonName(t, button));
    return (
      <>
        <RestoreBanner changeCount={changes.length} problemCount={problems.length} isApplied={isApplied} />
        {isApplied && <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />}
        {!isApplied && hasUnverifiableBinding && <Note icon="shield-alert-outline">{t('backup.trustWarning')}</Note>}
        {!isApplied && markedButtons.length > 0 && (
          <RowGroup>
            <SwitchRow
              title={t('backup.marksTitle')}
              description={t('backup.marksDescription', { buttons: formatList(t, markedNames) })}
              isOn={shouldRestoreMarks}
              isDisabled={review.isApplying}
              onChange={setShouldRestoreMarks}
            />
          </RowGroup>
        )}
      </>
    );
  }

  const groups = [
    {
      title: t('backup.problemsTitle'),
      items: problems,
      renderRow: (problem) => <ProblemRow {...problem} buttons={config.buttons} appNames={appNames} />,
    },
    {
      title: t(isApplied ? 'changes.appliedTitle' : 'changes.pendingTitle'),
      items: changes,
      renderRow: (change) => <ChangeRow change={change} appNames={appNames} />,
    },
  ];

  return (
    <Page>
      <TopBar title={t('backup.restore')} onBack={navigation.goBack} />
      {changes.length === 0 && markedButtons.length === 0 ? (
        <PageContent>
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('backup.identicalTitle')}
            message={t('backup.identicalMessage')}
          />
        </PageContent>
      ) : (
        // The key returns the list to its top, where the result is announced.
        <VirtualRowGroups
          key={isApplied}
          header={renderHeader()}
          groups={groups}
          footer={<Note>{t('backup.notRestored')}</Note>}
        />
      )}
      <ReviewFooter review={review} applyLabel={t('backup.apply')} onApply={restoreBackup} onDone={navigation.goBack} />
    </Page>
  );
}
