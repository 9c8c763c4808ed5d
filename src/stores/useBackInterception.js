import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBackHandler } from '../utils/hooks/useBackHandler';
import { useFeedbackStore } from './storeHooks';

/** Keeps the page open, and with it Undo, while the user tries a Back gesture among the saved `assignments`. */
export function useBackInterception(isSaved, assignments) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const showToast = useFeedbackStore((state) => state.showToast);
  const hasBackGesture = assignments.some(({ binding }) => binding.actionType === 'back');

  useBackHandler(isFocused && isSaved && hasBackGesture, () => showToast(t('plans.backReceived')));
}
