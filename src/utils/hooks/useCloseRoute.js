import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

export function isRouteOpen(navigation, routeKey) {
  return navigation.getState().routes.some(({ key }) => key === routeKey);
}

/**
 * Returns a function that removes the caller's own route from the stack, and does nothing once that route is gone.
 * After an await, goBack would pop whichever route is on top by then.
 */
export function useCloseRoute() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    if (!isRouteOpen(navigation, key)) return;
    navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState().key });
  }, [navigation, key]);
}
