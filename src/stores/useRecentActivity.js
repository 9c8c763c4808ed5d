import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';

import { useServices, useStatus } from './storeHooks';

// A worn key can report dozens of presses a second.
const LOAD_INTERVAL_MS = 250;

/** Returns { loadState, entries, retryLoad }, and reads the service's entries again whenever they change. */
export function useRecentActivity() {
  const { remapService } = useServices();
  const { accessibility } = useStatus();
  const [activity, setActivity] = useState({ loadState: 'loading', entries: [] });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const loadEntries = throttle(async () => {
      const { ok, entries } = await remapService.listRecentActivity();
      setActivity(ok ? { loadState: 'ready', entries } : { loadState: 'failed', entries: [] });
    }, LOAD_INTERVAL_MS);
    const unsubscribe = remapService.subscribeToActivity(loadEntries);
    loadEntries();
    return () => {
      unsubscribe();
      loadEntries.cancel();
    };
    // A restarted service has no entries, and sends no event for that.
  }, [remapService, accessibility, attemptCount]);

  return { ...activity, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
