import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { ChangeList } from '../components/changes/ChangeList';
import { ReplacementHero } from '../components/changes/ReplacementHero';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { StackPage } from '../components/layout/StackPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { ChoiceRow } from '../components/rows/ChoiceRow';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useConfig } from '../stores/storeHooks';
import { useChangeReview } from '../stores/useChangeReview';
import { useFreshStatus } from '../stores/useFreshStatus';
import { getButtonIcon, getKeyDetection, VOLUME_BUTTON_IDS } from '../utils/configuration/buttons';
import { useBackHandler } from '../utils/hooks/useBackHandler';
import { planReplacement } from '../utils/plans/replacementPlan';
import { formatTarget } from '../utils/text/bindingTexts';

/** Proposes a gesture to do the job of a broken button. */
export function ReplacementPage({ navigation, route }) {
  const { t } = useTranslation();
  const { brokenButtonId } = route.params;
  const status = useFreshStatus();
  const config = useConfig();
  const keyDetection = getKeyDetection(config, brokenButtonId);
  const isUndetectable = keyDetection === 'undetectable';
  const [preferredTarget, setPreferredTarget] = useState(null);
  const [shouldDisable, setShouldDisable] = useState(false);
  const review = useChangeReview((config) =>
    planReplacement(config, { brokenButtonId, preferredTarget, shouldDisable }),
  );
  const { changes, target, freeTargets, isAlreadyReplaced } = review.plan;
  const button = t(`buttons.${brokenButtonId}.name`);
  const isFocused = useIsFocused();

  // Trying out a new Back gesture finishes the guide, instead of returning to its question.
  useBackHandler(isFocused && review.isApplied, () => navigation.popToTop());

  return (
    <StackPage
      title={t('guide.replaceTitle', { button })}
      footer={<ReviewFooter review={review} onDone={navigation.popToTop} />}
      onBack={navigation.goBack}
    >
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      <ReplacementHero
        buttons={config.buttons}
        brokenButtonId={brokenButtonId}
        target={target}
        status={status}
        isActive={review.isApplied || isAlreadyReplaced}
      />
      {!review.isApplied && (
        <RowGroup>
          {!target &&
            VOLUME_BUTTON_IDS.filter((buttonId) => buttonId !== brokenButtonId).map((buttonId) => (
              <LinkRow
                key={buttonId}
                icon={getButtonIcon(buttonId)}
                title={t('guide.editButton', { button: t(`buttons.${buttonId}.name`) })}
                onPress={() => navigation.navigate('ButtonDetail', { buttonId })}
              />
            ))}
          <SwitchRow
            icon="cancel"
            title={t('guide.disableTitle')}
            description={t(isUndetectable ? 'guide.disableUnavailable' : 'guide.disableDescription', { button })}
            isOn={shouldDisable}
            isDisabled={isUndetectable}
            onChange={setShouldDisable}
          />
        </RowGroup>
      )}
      {shouldDisable && keyDetection === 'unknown' && <Note>{t('guide.disableCaveat')}</Note>}
      <ChangeList changes={changes} isApplied={review.isApplied} />
      {target?.gesture === 'double' && <Note icon="timer-sand">{t('notes.doubleTapDelay')}</Note>}
      {review.isApplied && <Note icon="cellphone">{t('notes.screenOn')}</Note>}
      {!review.isApplied && freeTargets.length > 1 && (
        <RowGroup title={t('guide.alternatives')} role="radiogroup">
          {freeTargets.map((freeTarget) => (
            <ChoiceRow
              key={`${freeTarget.buttonId}.${freeTarget.gesture}`}
              icon={getButtonIcon(freeTarget.buttonId)}
              title={formatTarget(t, config.buttons, freeTarget)}
              isSelected={isEqual(freeTarget, target)}
              onPress={() => setPreferredTarget(freeTarget)}
            />
          ))}
        </RowGroup>
      )}
    </StackPage>
  );
}
