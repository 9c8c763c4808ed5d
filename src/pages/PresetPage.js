import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { AssignmentList, AssignmentRow } from '../components/changes/AssignmentList';
import { ChangeList } from '../components/changes/ChangeList';
import { KeyCheckRows } from '../components/changes/KeyCheckRows';
import { RemappingOffBanner } from '../components/changes/RemappingOffBanner';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { StackPage } from '../components/layout/StackPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { PresetHero } from '../components/presets/PresetHero';
import { PresetNotes } from '../components/presets/PresetNotes';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useConfig } from '../stores/storeHooks';
import { useBackInterception } from '../stores/useBackInterception';
import { useChangeReview } from '../stores/useChangeReview';
import { useFreshStatus } from '../stores/useFreshStatus';
import { useInactiveReason } from '../stores/useInactiveReason';
import { useProblemFix } from '../stores/useProblemFix';
import { planPreset } from '../utils/plans/presets';
import { formatList, formatTarget } from '../utils/text/bindingTexts';
import { formatOmissionReason } from '../utils/text/planTexts';

export function PresetPage({ navigation, route }) {
  const { t } = useTranslation();
  const { presetId } = route.params;
  const { buttons } = useConfig();
  const status = useFreshStatus();
  const getProblemFix = useProblemFix();
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  const review = useChangeReview(
    useCallback((config) => planPreset(config, status, presetId, shouldOverwrite), [status, presetId, shouldOverwrite]),
  );
  const { plan, isApplied, isSaved } = review;
  const { changes, assignments, omissions, conflicts, blockingEntry, uncheckedButtonIds } = plan;
  const conflictingGestures = [...new Set(conflicts.map(({ target }) => formatTarget(t, buttons, target)))];
  const hasScreenOffBinding = assignments.some(({ target }) => target.condition?.type === 'screen_off');

  const inactiveReason = useInactiveReason(assignments);
  useBackInterception(isSaved, assignments);

  return (
    <StackPage
      title={t(`presets.${presetId}.name`)}
      footer={<ReviewFooter review={review} onDone={navigation.goBack} />}
      onBack={navigation.goBack}
    >
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      {isApplied && inactiveReason === 'remappingOff' && <RemappingOffBanner onTurnOn={review.enableMapping} />}
      <PresetHero presetId={presetId} review={review} inactiveReason={inactiveReason} />
      {isSaved && hasScreenOffBinding && (
        <Banner
          icon="cellphone-off"
          title={t('presets.screenOffCheck.title')}
          message={t('presets.screenOffCheck.message')}
          onPress={() => navigation.navigate('ScreenOffCheck')}
        />
      )}
      {!blockingEntry && uncheckedButtonIds.length > 0 && (
        <RowGroup>
          <KeyCheckRows
            buttonIds={uncheckedButtonIds}
            onCheck={(buttonId) => navigation.navigate('KeyDetection', { buttonId })}
          />
        </RowGroup>
      )}
      {!isApplied && conflicts.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="swap-horizontal"
            title={t('presets.overwriteTitle')}
            description={t('presets.overwriteDescription', {
              count: conflictingGestures.length,
              gestures: formatList(t, conflictingGestures),
            })}
            isOn={shouldOverwrite}
            isDisabled={review.isApplying}
            onChange={setShouldOverwrite}
          />
        </RowGroup>
      )}
      {changes.length === 0 && assignments.length > 0 && (
        <AssignmentList buttons={buttons} getProblemFix={getProblemFix} assignments={assignments} />
      )}
      <ChangeList changes={changes} isApplied={isApplied} />
      {omissions.length > 0 && (
        <RowGroup title={t('presets.omissionsTitle')}>
          {omissions.map((omission, index) => (
            <AssignmentRow
              key={index}
              buttons={buttons}
              assignment={omission}
              remark={formatOmissionReason(t, omission)}
            />
          ))}
        </RowGroup>
      )}
      {assignments.length > 0 && <PresetNotes buttons={buttons} presetId={presetId} assignments={assignments} />}
    </StackPage>
  );
}
