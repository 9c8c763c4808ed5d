import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '../../utils/theme';
import { Icon } from './Icon';

const THUMB_TRAVEL = 20;
const COLOR_NAMES = {
  surface: {
    on: { track: 'primary', border: 'primary', thumb: 'onPrimary' },
    off: { track: 'surfaceVariant', border: 'outline', thumb: 'outline' },
  },
  hero: {
    on: { track: 'highlight', border: 'highlight', thumb: 'hero' },
    off: { track: 'heroInset', border: 'onHeroVariant', thumb: 'onHeroVariant' },
  },
};

/** Draws a Material 3 switch. The enclosing pressable has the switch role and handles the press. */
export function SwitchIndicator({ isOn, backgroundName = 'surface' }) {
  const { colors } = useTheme();
  const { track, border, thumb } = COLOR_NAMES[backgroundName][isOn ? 'on' : 'off'];
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: colors[track], borderColor: colors[border] }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors[thumb] }, thumbPosition]}>
        <Icon name={isOn ? 'check' : 'close'} size={16} color={track} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
