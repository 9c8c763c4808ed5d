import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useIsCompact, useIsNarrow, useIsShortWindow } from '../../utils/hooks/windowSize';
import { RADII } from '../../utils/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { PhoneIllustration } from './PhoneIllustration';

const REFERENCE_WIDTH = 390;
const SHORT_PHONE_HEIGHT = 100;
// In a narrow window, the long words of German and Russian titles need the width.
const NARROW_PHONE_HEIGHT = 96;
const PULSE_SCALE = 0.94;
const PULSE_DURATION_MS = 800;

export function HeroCard({ style, children }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.hero }, style]}>{children}</View>;
}

function Pulse({ children }) {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

/** A dark card with `children` beside the phone, which highlights `buttonIds`. */
export function Hero({ buttonIds, phoneHeight = 164, isScreenOff, isPulsing, children }) {
  const isCompact = useIsCompact();
  const isShortWindow = useIsShortWindow();
  const isNarrow = useIsNarrow();
  const { width } = useWindowDimensions();
  const portraitHeight = isNarrow ? NARROW_PHONE_HEIGHT : phoneHeight * Math.min(width / REFERENCE_WIDTH, 1);
  const height = isShortWindow ? SHORT_PHONE_HEIGHT : portraitHeight;
  const phone = <PhoneIllustration buttonIds={buttonIds} height={height} isScreenOff={isScreenOff} />;

  return (
    <HeroCard style={styles.hero}>
      <View style={styles.text}>{children}</View>
      {!isCompact && (isPulsing ? <Pulse>{phone}</Pulse> : phone)}
    </HeroCard>
  );
}

export function HeroMessage({ icon, title, message }) {
  const isNarrow = useIsNarrow();
  return (
    <View accessible aria-live="polite" style={styles.message}>
      {icon && <Icon name={icon} size={32} color="highlight" />}
      <Text
        variant={isNarrow ? 'narrowHeading' : 'heading'}
        android_hyphenationFrequency="normal"
        color="onHero"
        numberOfLines={4}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <Text variant="supporting" color="onHeroVariant">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero, padding: 20 },
  hero: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14, paddingRight: 12 },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', paddingVertical: 6 },
  message: { gap: 4 },
});
