import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { PageFooter } from '../components/layout/PageFooter';
import { StackPage } from '../components/layout/StackPage';
import { ServiceStoppedState } from '../components/permissions/ServiceStoppedState';
import { RowGroup } from '../components/rows/RowGroup';
import { PressMeter } from '../components/testPad/PressMeter';
import { PressRow } from '../components/testPad/PressRow';
import { TestPadSuggestions } from '../components/testPad/TestPadSuggestions';
import {
  useCommands,
  useConfig,
  useDeviceStore,
  useFeedbackStore,
  useStatus,
  useTestPadStore,
} from '../stores/storeHooks';
import { isServiceRunning } from '../utils/permissions';

const VISIBLE_PRESS_COUNT = 10;

export function TestPadPage({ navigation }) {
  const { t } = useTranslation();
  const isRunning = isServiceRunning(useStatus());
  const isFocused = useIsFocused();
  const isAppActive = useDeviceStore((state) => state.isAppActive);
  const config = useConfig();
  const { settings, buttons } = config;
  const { saveUpdate } = useCommands();
  const showToast = useFeedbackStore((state) => state.showToast);
  const { longPressMs, doubleTapMs } = settings;
  const { presses, startListening, clearPresses } = useTestPadStore((state) => state);

  // Native code closes the Test Pad when the activity pauses, so it is opened again on resume.
  const isListening = isRunning && isFocused && isAppActive;
  useEffect(() => (isListening ? startListening() : undefined), [isListening, startListening]);
  useEffect(() => clearPresses, [clearPresses]);

  async function applySuggestion(update, savedMessage) {
    if ((await saveUpdate(update)) && savedMessage) showToast(savedMessage);
  }

  if (!isRunning) {
    return (
      <StackPage title={t('testPad.title')} onBack={navigation.goBack}>
        <ServiceStoppedState
          message={t('testPad.notRunning')}
          onOpenPermissions={() => navigation.navigate('Permissions')}
        />
      </StackPage>
    );
  }

  const latestPress = presses.at(-1);
  const footer = <PageFooter primary={{ label: t('testPad.exit'), tone: 'tonal', onPress: navigation.goBack }} />;
  return (
    <StackPage title={t('testPad.title')} footer={footer} onBack={navigation.goBack}>
      <PressMeter
        press={latestPress}
        button={buttons[latestPress?.buttonId]}
        longPressMs={longPressMs}
        doubleTapMs={doubleTapMs}
      />
      <TestPadSuggestions config={config} presses={presses} onApply={applySuggestion} />
      {presses.length > 0 ? (
        <RowGroup title={t('testPad.recentPresses')}>
          {presses
            .slice(-VISIBLE_PRESS_COUNT)
            .reverse()
            .map((press) => (
              <PressRow key={press.id} press={press} button={buttons[press.buttonId]} />
            ))}
        </RowGroup>
      ) : (
        <Note>{t('testPad.explanation')}</Note>
      )}
    </StackPage>
  );
}
