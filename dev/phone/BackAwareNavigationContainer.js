import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** React Navigation's container, with the subscription to BackHandler that only its native build has. */
export function BackAwareNavigationContainer({ ref, ...props }) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const canGoBack = ref.current.canGoBack();
      if (canGoBack) ref.current.goBack();
      return canGoBack;
    });
    return () => subscription.remove();
  }, [ref]);

  return <NavigationContainer ref={ref} {...props} />;
}
