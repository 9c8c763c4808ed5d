import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { setKeyDetection } from '../utils/configuration/configUpdates';
import { useBackHandler } from '../utils/hooks/useBackHandler';
import { useConfigStore, useDeviceStore, useServices } from './storeHooks';

export const KEY_DETECTION_TIMEOUT_MS = 10_000;

/**
 * Waits for a press of `buttonId` while `isEnabled`, and stores the result.
 * `phase` is "waiting", "detected" or "undetectable".
 */
export function useKeyDetectionCheck(buttonId, isEnabled) {
  const { remapService } = useServices();
  const updateConfig = useConfigStore((state) => state.updateConfig);
  const isAppActive = useDeviceStore((state) => state.isAppActive);
  const [phase, setPhase] = useState('waiting');
  const isListening = isEnabled && phase === 'waiting' && isAppActive;

  function finishCheck(result) {
    setPhase(result);
    updateConfig((config) => setKeyDetection(config, buttonId, result));
  }
  const finishFromEffect = useEffectEvent(finishCheck);

  // The service consumes the press if it receives it. A press that the system handles has bypassed the service:
  // Back then reaches the app, and Home or Recents sends it to the background.
  useBackHandler(isListening && buttonId === 'back', () => finishCheck('undetectable'));

  useEffect(() => {
    if (!isListening) return undefined;
    const unsubscribe = remapService.subscribeToKeyDetection((detectedButtonId) => {
      if (detectedButtonId === buttonId) finishFromEffect('detected');
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && buttonId !== 'back') finishFromEffect('undetectable');
    });
    const timeoutId = setTimeout(() => finishFromEffect('undetectable'), KEY_DETECTION_TIMEOUT_MS);
    remapService.setKeyDetectionButton(buttonId);

    return () => {
      remapService.setKeyDetectionButton(null);
      clearTimeout(timeoutId);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [isListening, buttonId, remapService]);

  return { phase, restartCheck: () => setPhase('waiting') };
}
