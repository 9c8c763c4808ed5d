import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { PageFooter } from '../components/layout/PageFooter';
import { StackPage } from '../components/layout/StackPage';
import { RowGroup } from '../components/rows/RowGroup';
import { StepRow } from '../components/rows/StepRow';
import { useStatus } from '../stores/storeHooks';
import { useScreenOffCheck } from '../stores/useScreenOffCheck';
import { VOLUME_BUTTON_IDS } from '../utils/configuration/buttons';
import { isServiceRunning } from '../utils/permissions';
import { formatList } from '../utils/text/bindingTexts';

const STEP_IDS = ['music', 'screen', 'press', 'return'];
const PHASES = {
  loading: { icon: 'timer-sand', doneStepCount: 0 },
  serviceOff: { icon: 'alert-circle', doneStepCount: 0 },
  failed: { icon: 'alert-circle', doneStepCount: 0 },
  noMusic: { icon: 'music-note-off', doneStepCount: 0 },
  ready: { icon: 'music-note', doneStepCount: 1 },
  waiting: { icon: 'power', doneStepCount: 1 },
  expired: { icon: 'timer-off-outline', doneStepCount: 0 },
  musicStopped: { icon: 'music-note-off', doneStepCount: 0 },
  noPress: { icon: 'eye-off-outline', doneStepCount: 2 },
  works: { icon: 'check-circle', doneStepCount: STEP_IDS.length },
};

/** Finds out whether this phone delivers the volume keys while the screen is off. */
export function ScreenOffCheckPage({ navigation }) {
  const { t } = useTranslation();
  const isRunning = isServiceRunning(useStatus());
  const { phase: checkPhase, check, startCheck } = useScreenOffCheck();
  const phase = isRunning ? checkPhase : 'serviceOff';
  const { icon, doneStepCount } = PHASES[phase];
  const buttonIds = phase === 'works' ? check.buttonIds : VOLUME_BUTTON_IDS;
  const buttonNames = buttonIds.map((buttonId) => t(`buttons.${buttonId}.name`));

  const startButton = { label: t('screenOffCheck.start'), onPress: startCheck };
  const retryButton = { label: t('screenOffCheck.retry'), onPress: startCheck };
  const footers = {
    loading: { primary: { ...startButton, isDisabled: true } },
    serviceOff: { primary: { label: t('blocked.serviceOff.fix'), onPress: () => navigation.navigate('Permissions') } },
    noMusic: { primary: { ...startButton, isDisabled: true } },
    ready: { primary: startButton },
    waiting: { primary: { label: t('common.cancel'), tone: 'tonal', onPress: navigation.goBack } },
    works: { primary: { label: t('common.done'), onPress: navigation.goBack }, secondary: retryButton },
  };
  const footer = footers[phase] ?? {
    primary: retryButton,
    secondary: { label: t('common.close'), onPress: navigation.goBack },
  };

  return (
    <StackPage title={t('screenOffCheck.title')} footer={<PageFooter {...footer} />} onBack={navigation.goBack}>
      <Hero buttonIds={phase === 'noPress' ? [] : buttonIds} isScreenOff isPulsing={phase === 'waiting'}>
        <HeroMessage
          icon={icon}
          title={t(`screenOffCheck.phases.${phase}.title`)}
          message={t(`screenOffCheck.phases.${phase}.message`, { buttons: formatList(t, buttonNames) })}
        />
      </Hero>
      <RowGroup>
        {STEP_IDS.map((stepId, index) => (
          <StepRow
            key={stepId}
            number={index + 1}
            title={t(`screenOffCheck.steps.${stepId}`)}
            isDone={index < doneStepCount}
          />
        ))}
      </RowGroup>
      <Note>{t('screenOffCheck.note')}</Note>
    </StackPage>
  );
}
