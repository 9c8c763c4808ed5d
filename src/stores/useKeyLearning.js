import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './storeHooks';

// Native code ends learning after the same time, and when the activity pauses, without an event.
export const KEY_LEARNING_TIMEOUT_MS = 30_000;

const WAITING = { phase: 'waiting' };
const NO_KEY = { phase: 'noKey' };

function getPhase({ buttonId, isTypingKey }) {
  if (isTypingKey) return 'refused';
  return buttonId ? 'known' : 'found';
}

/**
 * Waits for one key while `isEnabled`. `phase` is "waiting", "noKey", or else "found", "known" or "refused",
 * which come with the service's `event`.
 */
export function useKeyLearning(isEnabled) {
  const { remapService } = useServices();
  const [result, setResult] = useState(WAITING);
  const isListening = isEnabled && result === WAITING;

  useEffect(() => {
    if (!isListening) return undefined;
    const finishLearning = (nextResult) => setResult((current) => (current === WAITING ? nextResult : current));
    const unsubscribe = remapService.subscribeToKeyLearning((event) =>
      finishLearning({ phase: getPhase(event), event }),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') finishLearning(NO_KEY);
    });
    const timeoutId = setTimeout(() => finishLearning(NO_KEY), KEY_LEARNING_TIMEOUT_MS);
    remapService.setKeyLearning(true);

    return () => {
      remapService.setKeyLearning(false);
      clearTimeout(timeoutId);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [isListening, remapService]);

  return { ...result, restartLearning: () => setResult(WAITING) };
}
