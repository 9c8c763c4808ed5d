import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, the system Back calls `onBack` instead of leaving the page. */
export function useBackHandler(isEnabled, onBack) {
  const callOnBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
