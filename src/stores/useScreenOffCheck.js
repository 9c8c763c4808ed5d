import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices, useStatus } from './storeHooks';

const NEW_CHECK = { isArmed: true, hasScreenTurnedOff: false, hasMediaPlayed: false, buttonIds: [] };

function getPhase(check, isStarted) {
  if (!check) return 'loading';
  if (!isStarted) return check.isMediaPlaying ? 'ready' : 'noMusic';
  if (check.buttonIds.length > 0) return 'works';
  if (!check.hasScreenTurnedOff) return check.isArmed ? 'waiting' : 'expired';
  return check.hasMediaPlayed ? 'noPress' : 'musicStopped';
}

/** Runs the screen-off check. `phase` is a result of getPhase, or "failed" if the service cannot be read. */
export function useScreenOffCheck() {
  const { remapService } = useServices();
  const { accessibility } = useStatus();
  const [result, setResult] = useState({ ok: true, check: null });
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    async function refreshCheck() {
      const nextResult = await remapService.getScreenOffCheck();
      setResult(nextResult);
      return nextResult.check;
    }
    const unsubscribe = remapService.subscribeToScreenOffCheck(refreshCheck);
    // The check outlasts a pause. Once the user is back, it must not suspend the bindings at the next screen-off.
    const appStateSubscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await refreshCheck())?.hasScreenTurnedOff) remapService.setScreenOffCheck(false);
    });
    refreshCheck();

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      remapService.setScreenOffCheck(false);
    };
    // Without the service, the check reports no music.
  }, [remapService, accessibility]);

  function startCheck() {
    // A check without music proves nothing, so a retry returns to the first step.
    if (result.check?.isMediaPlaying === false) {
      setIsStarted(false);
      return;
    }
    // Hides the previous check's result until the service reports the new one.
    setResult({ ok: true, check: { ...result.check, ...NEW_CHECK } });
    setIsStarted(true);
    remapService.setScreenOffCheck(true);
  }

  return { phase: result.ok ? getPhase(result.check, isStarted) : 'failed', check: result.check, startCheck };
}
