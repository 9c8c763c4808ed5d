import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { AssignmentList } from '../components/changes/AssignmentList';
import { ChangeList } from '../components/changes/ChangeList';
import { RemappingOffBanner } from '../components/changes/RemappingOffBanner';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { DisableSwitch } from '../components/guide/DisableSwitch';
import { FreeGestureList, MoreGestureLinks } from '../components/guide/ReplacementChoices';
import { ReplacementHero } from '../components/guide/ReplacementHero';
import { ReplacementLimits } from '../components/guide/ReplacementLimits';
import { ReplacementNotes } from '../components/guide/ReplacementNotes';
import { StackPage } from '../components/layout/StackPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { useConfig } from '../stores/storeHooks';
import { useBackInterception } from '../stores/useBackInterception';
import { useChangeReview } from '../stores/useChangeReview';
import { useFreshStatus } from '../stores/useFreshStatus';
import { useInactiveReason } from '../stores/useInactiveReason';
import { useProblemFix } from '../stores/useProblemFix';
import { isButtonDisabled } from '../utils/configuration/buttons';
import { isLearnedKey } from '../utils/configuration/learnedKeys';
import { planReplacement, POWER_BUTTON_ID } from '../utils/plans/replacementPlan';
import { formatList, getBindingLabel, getButtonName } from '../utils/text/bindingTexts';

/** Proposes gestures to do what a broken button did. */
export function ReplacementPage({ navigation, route }) {
  const { t } = useTranslation();
  const { brokenButtonId } = route.params;
  const isPower = brokenButtonId === POWER_BUTTON_ID;
  const config = useConfig();
  const { buttons } = config;
  const brokenButton = buttons[brokenButtonId];
  const status = useFreshStatus();
  const getProblemFix = useProblemFix();
  const [preferredTarget, setPreferredTarget] = useState(null);
  const [shouldDisable, setShouldDisable] = useState(() => !isPower && isButtonDisabled(brokenButton));
  const review = useChangeReview(
    useCallback(
      (latestConfig) => planReplacement(latestConfig, { brokenButtonId, preferredTarget, shouldDisable }),
      [brokenButtonId, preferredTarget, shouldDisable],
    ),
  );
  const { plan, isApplying, isApplied, isSaved } = review;
  const resolvedAssignments = plan.assignments.filter(({ target }) => target);
  const unresolvedAssignments = plan.assignments.filter(({ target }) => !target);
  const isInEffect = isSaved && resolvedAssignments.length > 0;
  const hasOnlyOwnJob = plan.assignments.length === 1 && !isLearnedKey(brokenButtonId);
  const unresolvedLabels = unresolvedAssignments.map(({ binding }) => getBindingLabel(t, binding));

  const inactiveReason = useInactiveReason(resolvedAssignments);
  useBackInterception(isSaved, resolvedAssignments);

  return (
    <StackPage
      title={t('guide.replaceTitle', { button: isPower ? t('guide.power.name') : getButtonName(t, brokenButton) })}
      footer={<ReviewFooter review={review} onDone={navigation.popToTop} />}
      onBack={navigation.goBack}
    >
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      {isApplied && inactiveReason === 'remappingOff' && <RemappingOffBanner onTurnOn={review.enableMapping} />}
      <ReplacementHero
        buttons={buttons}
        brokenButtonId={brokenButtonId}
        review={review}
        inactiveReason={inactiveReason}
      />
      {isPower && (
        <Banner icon="gesture-double-tap" title={t('guide.power.wakeTitle')} message={t('guide.power.wakeMessage')} />
      )}
      {unresolvedLabels.length > 0 && !hasOnlyOwnJob && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={t('guide.unresolvedTitle')}
          message={formatList(t, unresolvedLabels)}
        />
      )}
      {isInEffect && !hasOnlyOwnJob && (
        <AssignmentList buttons={buttons} getProblemFix={getProblemFix} assignments={resolvedAssignments} />
      )}
      <ReplacementNotes buttons={buttons} brokenButtonId={brokenButtonId} assignments={resolvedAssignments} />
      {!isApplied && (
        <>
          <MoreGestureLinks
            buttons={buttons}
            plan={plan}
            onEdit={(buttonId) => navigation.navigate('ButtonDetail', { buttonId })}
            onCheck={(buttonId) => navigation.navigate('KeyDetection', { buttonId })}
          />
          {!isPower && (
            <DisableSwitch
              config={config}
              buttonId={brokenButtonId}
              isOn={shouldDisable}
              isDisabled={isApplying}
              onChange={setShouldDisable}
            />
          )}
        </>
      )}
      <ChangeList changes={plan.changes} isApplied={isApplied} />
      {!isApplied && (
        <FreeGestureList buttons={buttons} plan={plan} isDisabled={isApplying} onSelect={setPreferredTarget} />
      )}
      {isInEffect && <ReplacementLimits config={config} assignments={resolvedAssignments} />}
    </StackPage>
  );
}
