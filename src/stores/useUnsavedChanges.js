import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '../utils/hooks/useCloseRoute';
import { useFeedbackStore } from './storeHooks';

/**
 * Keeps a page open until its changes are stored, or until the user discards them after reading `discardMessage`.
 * `saveAndClose(save)` takes a function that resolves to whether it saved.
 */
export function useUnsavedChanges(hasChanges, discardMessage) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeRoute = useCloseRoute();
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const [phase, setPhase] = useState('editing');

  usePreventRemove(hasChanges && phase !== 'saved', async ({ data }) => {
    // The result of the pending save decides whether the page closes.
    if (phase === 'saving') return;
    const isConfirmed = await showDialog({
      icon: 'alert-outline',
      title: t('unsavedChanges.title'),
      message: discardMessage,
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // An effect, because usePreventRemove must have rendered with the new phase.
  useEffect(() => {
    if (phase === 'saved') closeRoute();
  }, [phase, closeRoute]);

  async function saveAndClose(save) {
    if (phase !== 'editing') return;
    setPhase('saving');
    setPhase((await save()) ? 'saved' : 'editing');
  }

  return { isSaving: phase === 'saving', saveAndClose };
}
