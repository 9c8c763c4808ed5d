import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { listRemappedButtonIds } from '../utils/configuration/buttons';
import { useCommands, useConfigStore, useDeviceStore, useFeedbackStore } from './storeHooks';

// Outlasts a page transition, and the gap between two dialogs of one edit.
const OFFER_DELAY_MS = 600;

/**
 * Offers notifications once ever after the first binding, when the calling page is focused and no dialog is open.
 * A page that offers Undo or waits for a key press does not call it.
 */
export function useNotificationOffer() {
  const { offerNotifications } = useCommands();
  const isFocused = useIsFocused();
  const isDue = useConfigStore(
    ({ config }) => !config.settings.notificationsOffered && listRemappedButtonIds(config).length > 0,
  );
  const canAsk = useDeviceStore(({ status, isAppActive }) => isAppActive && !status.notifications);
  const isDialogVisible = useFeedbackStore((state) => state.isDialogVisible);
  const shouldOffer = isDue && canAsk && isFocused && !isDialogVisible;

  useEffect(() => {
    if (!shouldOffer) return undefined;
    const timeoutId = setTimeout(offerNotifications, OFFER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldOffer, offerNotifications]);
}
