import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';

/** Provides the state setter for the focused route's bottom bar, which is { height } or null. */
export const BottomBarContext = createContext(null);

/** A View at the bottom of a route. It reports its height while the route is focused, so that a toast clears it. */
export function BottomBar(viewProps) {
  const setFocusedBar = use(BottomBarContext);
  const isFocused = useIsFocused();
  const [bar, setBar] = useState(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedBar(bar);
    return () => setFocusedBar((focusedBar) => (focusedBar === bar ? null : focusedBar));
  }, [isFocused, bar, setFocusedBar]);

  return <View onLayout={({ nativeEvent }) => setBar({ height: nativeEvent.layout.height })} {...viewProps} />;
}
