import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { ChangeList } from '../components/changes/ChangeList';
import { getActiveMessage } from '../components/changes/getActiveMessage';
import { ReviewFooter } from '../components/changes/ReviewFooter';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { StackPage } from '../components/layout/StackPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { InfoRow } from '../components/rows/InfoRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useConfig, useStatus } from '../stores/storeHooks';
import { useChangeReview } from '../stores/useChangeReview';
import { getButtonIcon } from '../utils/configuration/buttons';
import { planPreset, PRESETS } from '../utils/plans/presets';
import { formatTarget } from '../utils/text/bindingTexts';

export function PresetPage({ navigation, route }) {
  const { t } = useTranslation();
  const { presetId } = route.params;
  const { buttons } = useConfig();
  const status = useStatus();
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  const review = useChangeReview((config) => planPreset(config, presetId, shouldOverwrite));
  const { changes, entries, conflicts } = review.plan;
  const isAlreadySetUp = changes.length === 0 && conflicts.length === 0;
  const isActive = review.isApplied || isAlreadySetUp;
  const pendingMessage = t(changes.length > 0 ? 'presets.proposalMessage' : 'presets.blockedMessage');
  const conflictingGestures = conflicts.map((target) => formatTarget(t, buttons, target)).join(', ');

  return (
    <StackPage
      title={t(`presets.${presetId}.name`)}
      footer={<ReviewFooter review={review} onDone={navigation.goBack} />}
      onBack={navigation.goBack}
    >
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      <Hero buttonIds={entries.map(({ target }) => target.buttonId)}>
        <HeroMessage
          icon={isActive ? 'check-circle' : PRESETS[presetId].icon}
          title={t(`presets.${presetId}.headline`, { instruction: formatTarget(t, buttons, entries[0].target) })}
          message={isActive ? getActiveMessage(t, status) : pendingMessage}
        />
      </Hero>
      {isAlreadySetUp && (
        <RowGroup title={t('presets.activeTitle')}>
          {entries.map(({ actionType, target }) => (
            <InfoRow
              key={actionType}
              icon={getButtonIcon(target.buttonId)}
              title={formatTarget(t, buttons, target)}
              description={t(`actions.${actionType}.name`)}
            />
          ))}
        </RowGroup>
      )}
      <ChangeList changes={changes} isApplied={review.isApplied} />
      {!review.isApplied && conflicts.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="swap-horizontal"
            title={t('presets.overwriteTitle')}
            description={t('presets.overwriteDescription', {
              count: conflicts.length,
              gestures: conflictingGestures,
            })}
            isOn={shouldOverwrite}
            onChange={setShouldOverwrite}
          />
        </RowGroup>
      )}
      {review.isApplied && !shouldOverwrite && conflicts.length > 0 && (
        <Note>{t('presets.kept', { gestures: conflictingGestures })}</Note>
      )}
      {changes.some(({ field }) => field === 'double') && <Note icon="timer-sand">{t('notes.doubleTapDelay')}</Note>}
      <Note icon="cellphone">{t('notes.screenOn')}</Note>
    </StackPage>
  );
}
