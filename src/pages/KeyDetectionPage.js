import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { Note } from '../components/base/Note';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { PageFooter } from '../components/layout/PageFooter';
import { StackPage } from '../components/layout/StackPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { InfoRow } from '../components/rows/InfoRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useStatus } from '../stores/storeHooks';
import { KEY_DETECTION_TIMEOUT_MS, useKeyDetectionCheck } from '../stores/useKeyDetectionCheck';
import { isServiceRunning } from '../utils/permissions';

const PHASE_ICONS = {
  waiting: 'gesture-tap',
  detected: 'check-circle',
  undetectable: 'eye-off-outline',
  timedOut: 'timer-sand',
  otherButton: 'help-circle-outline',
  interrupted: 'pause-circle-outline',
};

/** `nextRoute`, if given, is the editor that opens after the button was detected. */
export function KeyDetectionPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId, nextRoute } = route.params;
  const status = useStatus();
  const isFocused = useIsFocused();
  const isRunning = isServiceRunning(status);
  const { phase, restartCheck } = useKeyDetectionCheck(buttonId, isFocused && isRunning);
  const button = t(`buttons.${buttonId}.name`);

  function continueEditing() {
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }

  const footers = {
    waiting: { primary: { label: t('common.cancel'), tone: 'tonal', onPress: navigation.goBack } },
    detected: { primary: { label: t('common.continue'), onPress: continueEditing } },
  };
  const retryFooter = {
    primary: { label: t('keyDetection.retry'), onPress: restartCheck },
    secondary: { label: t('common.close'), onPress: navigation.goBack },
  };

  return (
    <StackPage
      title={t('keyDetection.title', { button })}
      footer={<PageFooter {...(footers[phase] ?? retryFooter)} />}
      onBack={navigation.goBack}
    >
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      {isRunning && (
        <Hero buttonIds={phase === 'undetectable' ? [] : [buttonId]} phoneHeight={184} isPulsing={phase === 'waiting'}>
          <HeroMessage
            icon={PHASE_ICONS[phase]}
            title={t(`keyDetection.${phase}.title`)}
            message={t(`keyDetection.${phase}.message`, { button })}
          />
        </Hero>
      )}
      {(phase === 'undetectable' || phase === 'timedOut') && (
        <Banner
          icon="wrench-outline"
          title={t('guide.linkTitle')}
          message={t('keyDetection.guideLink', { button })}
          onPress={() => navigation.navigate('Guide')}
        />
      )}
      <RowGroup title={t('keyDetection.explanationTitle')}>
        <InfoRow
          icon="check"
          title={t('keyDetection.physical.title')}
          description={t('keyDetection.physical.description')}
        />
        <InfoRow
          icon="close"
          title={t('keyDetection.onScreen.title')}
          description={t('keyDetection.onScreen.description')}
        />
      </RowGroup>
      {isRunning && phase === 'waiting' && (
        <Note icon="timer-sand">{t('keyDetection.timeout', { count: KEY_DETECTION_TIMEOUT_MS / 1000 })}</Note>
      )}
    </StackPage>
  );
}
