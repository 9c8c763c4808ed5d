import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { setKeyDetection } from '../utils/configuration/configUpdates';
import { useBackHandler } from '../utils/hooks/useBackHandler';
import { useConfigStore, useDeviceStore, useServices } from './storeHooks';

export const KEY_DETECTION_TIMEOUT_MS = 10_000;

// The phase that each event leads to. An event that a phase does not list leaves it unchanged.
// Only the button's arrival proves "detected", and only the system's handling of it proves "undetectable".
const TRANSITIONS = {
  waiting: {
    arrival: 'detected',
    systemHandling: 'undetectable',
    otherButton: 'otherButton',
    timeout: 'timedOut',
    background: 'interrupted',
  },
  // The other button may be bound to the checked one's action, so the system's handling now proves nothing.
  otherButton: { arrival: 'detected' },
  // Home and Recents send the app to the background, and the system's report of them can follow that.
  interrupted: { systemHandling: 'undetectable' },
};

const STORED_PHASES = ['detected', 'undetectable'];
// The button stays consumed after its arrival, because a bounce of it would close the page.
const CONSUMING_PHASES = ['waiting', 'otherButton', 'detected'];

/**
 * Waits for a press of `buttonId` while `isEnabled`, and stores a conclusive result.
 * `phase` is "waiting", "detected", "undetectable", "timedOut", "otherButton" or "interrupted".
 */
export function useKeyDetectionCheck(buttonId, isEnabled) {
  const { remapService } = useServices();
  const updateConfig = useConfigStore((state) => state.updateConfig);
  const isAppActive = useDeviceStore((state) => state.isAppActive);
  const [phase, setPhase] = useState('waiting');
  // Two events of one press can arrive before the next render.
  const latestPhase = useRef(phase);
  const isConsuming = isEnabled && isAppActive && CONSUMING_PHASES.includes(phase);
  const isWaiting = isConsuming && phase === 'waiting';

  function enterPhase(nextPhase) {
    latestPhase.current = nextPhase;
    setPhase(nextPhase);
    if (STORED_PHASES.includes(nextPhase)) updateConfig((config) => setKeyDetection(config, buttonId, nextPhase));
  }

  function handleEvent(eventName) {
    const nextPhase = TRANSITIONS[latestPhase.current]?.[eventName];
    if (nextPhase) enterPhase(nextPhase);
  }
  const handleEffectEvent = useEffectEvent(handleEvent);

  // A Back that reaches the app has bypassed the service.
  useBackHandler(isConsuming && buttonId === 'back' && phase !== 'detected', () => handleEvent('systemHandling'));

  useEffect(() => {
    if (!isEnabled) return undefined;
    const createListener = (eventName) => (id) => handleEffectEvent(id === buttonId ? eventName : 'otherButton');
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleEffectEvent('background');
    });
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      remapService.subscribeToKeyDetection(createListener('arrival')),
      remapService.subscribeToSystemNavigation(createListener('systemHandling')),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isEnabled, buttonId, remapService]);

  useEffect(() => {
    if (!isConsuming) return undefined;
    remapService.setKeyDetectionButton(buttonId);
    return () => remapService.setKeyDetectionButton(null);
  }, [isConsuming, buttonId, remapService]);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timeoutId = setTimeout(() => handleEffectEvent('timeout'), KEY_DETECTION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting]);

  return { phase, restartCheck: () => enterPhase('waiting') };
}
