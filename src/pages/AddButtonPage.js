import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { HeadlineHero } from '../components/bindings/HeadlineHero';
import { PageFooter } from '../components/layout/PageFooter';
import { StackPage } from '../components/layout/StackPage';
import { InfoRow } from '../components/rows/InfoRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig, useStatus } from '../stores/storeHooks';
import { useKeyLearning } from '../stores/useKeyLearning';
import { listLearnedKeyIds, MAX_LEARNED_KEY_COUNT } from '../utils/configuration/learnedKeys';
import { isServiceRunning } from '../utils/permissions';
import { getButtonName } from '../utils/text/bindingTexts';
import { listButtonNames, proposeKeyName } from '../utils/text/keyNames';
import { KeyNamePage } from './KeyNamePage';

// The illustration draws its side key for any learned ID.
const NEW_KEY_IDS = ['key_new'];
const STATE_ICONS = {
  waiting: 'gesture-tap',
  found: 'check-circle',
  known: 'check-all',
  refused: 'dialpad',
  noKey: 'eye-off-outline',
  serviceOff: 'alert-circle',
  limit: 'playlist-remove',
};

function getPageState(phase, isRunning, isLimitReached) {
  if (phase !== 'waiting') return phase;
  if (isLimitReached) return 'limit';
  return isRunning ? 'waiting' : 'serviceOff';
}

/** Learns a key from one press, and stores it under a name. */
export function AddButtonPage({ navigation }) {
  const { t } = useTranslation();
  const config = useConfig();
  const isRunning = isServiceRunning(useStatus());
  const isFocused = useIsFocused();
  const { saveLearnedKey } = useCommands();
  const isLimitReached = listLearnedKeyIds(config).length >= MAX_LEARNED_KEY_COUNT;
  const { phase, event, restartLearning } = useKeyLearning(isFocused && isRunning && !isLimitReached);
  const state = getPageState(phase, isRunning, isLimitReached);
  const knownButton = config.buttons[event?.buttonId];
  const title = t('addButton.title');
  const retryButton = { label: t('common.retry'), onPress: restartLearning };
  const values = { button: knownButton && getButtonName(t, knownButton), limit: MAX_LEARNED_KEY_COUNT };

  const hero = (
    <HeadlineHero
      buttonIds={{ waiting: NEW_KEY_IDS, found: NEW_KEY_IDS, known: [event?.buttonId] }[state] ?? []}
      isPulsing={state === 'waiting'}
      headline={{
        icon: STATE_ICONS[state],
        title: t(`addButton.${state}.title`),
        message: t(`addButton.${state}.message`, values),
      }}
    />
  );

  async function addAndOpenButton(label) {
    const buttonId = await saveLearnedKey(event.key, label);
    if (buttonId && navigation.isFocused()) navigation.navigate('ButtonDetail', { buttonId });
    return buttonId !== null;
  }

  if (state === 'found') {
    const usedNames = listButtonNames(t, config);
    return (
      <KeyNamePage
        title={title}
        initialName={proposeKeyName(t, event, usedNames)}
        usedNames={usedNames}
        saveLabel={t('addButton.add')}
        secondary={{ ...retryButton, label: t('addButton.pressAnother') }}
        onSave={addAndOpenButton}
        onBack={navigation.goBack}
      >
        {hero}
      </KeyNamePage>
    );
  }

  const closeButton = { label: t('common.close'), onPress: navigation.goBack };
  const footers = {
    waiting: { primary: { label: t('common.cancel'), tone: 'tonal', onPress: navigation.goBack } },
    known: {
      primary: {
        label: t('addButton.openKnown'),
        onPress: () => navigation.replace('ButtonDetail', { buttonId: event.buttonId }),
      },
      secondary: retryButton,
    },
    refused: { primary: retryButton, secondary: closeButton },
    noKey: { primary: retryButton, secondary: closeButton },
    serviceOff: { primary: { label: t('blocked.serviceOff.fix'), onPress: () => navigation.navigate('Permissions') } },
    limit: { primary: { ...closeButton, tone: 'tonal' } },
  };

  return (
    <StackPage title={title} footer={<PageFooter {...footers[state]} />} onBack={navigation.goBack}>
      {hero}
      {state !== 'limit' && (
        <RowGroup title={t('addButton.explanationTitle')}>
          <InfoRow icon="check" title={t('addButton.phone.title')} description={t('addButton.phone.description')} />
          <InfoRow
            icon="check"
            title={t('addButton.external.title')}
            description={t('addButton.external.description')}
          />
          <InfoRow
            icon="close"
            title={t('addButton.withheld.title')}
            description={t('addButton.withheld.description')}
          />
        </RowGroup>
      )}
      {state === 'waiting' && <Note icon="shield-check-outline">{t('addButton.privacy')}</Note>}
    </StackPage>
  );
}
