import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getButtonName } from '../../utils/text/bindingTexts';
import { getPressName } from '../../utils/text/activityTexts';
import { Duration } from '../base/Duration';
import { Text } from '../base/Text';
import { HeroCard } from '../layout/Hero';

// The threshold stands in the middle of the track.
const THRESHOLD_PERCENT = 50;

/** Shows the latest `press` of `button`, or a prompt before the first, against the threshold that classified it. */
export function PressMeter({ press, button, longPressMs, doubleTapMs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDoubleTap = press?.gesture === 'double';
  // The double-tap window opens after the debounce.
  const thresholdMs = isDoubleTap ? button.debounceMs + doubleTapMs : longPressMs;
  const fillPercent = Math.min(((press?.durationMs ?? 0) / thresholdMs) * THRESHOLD_PERCENT, 100);
  const caption = press
    ? t('testPad.caption', {
        button: getButtonName(t, button),
        gesture: getPressName(t, press),
      })
    : t('testPad.waiting');

  return (
    <HeroCard>
      <View style={styles.status}>
        <View style={[styles.statusDot, { backgroundColor: colors.highlight }]} />
        <Text variant="supporting" color="onHeroVariant" style={styles.statusText}>
          {t('testPad.listening')}
        </Text>
      </View>
      <View accessible aria-live="polite" style={styles.reading}>
        <Duration
          valueMs={press?.durationMs ?? 0}
          valueVariant="display"
          valueColor={press ? 'onHero' : 'onHeroVariant'}
          unitVariant="heading"
          unitColor="onHeroVariant"
        />
        <Text variant="rowTitle" color="onHero">
          {caption}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.heroInset }]}>
        <View style={[styles.fill, { width: `${fillPercent}%`, backgroundColor: colors.highlight }]} />
        <View style={[styles.threshold, { backgroundColor: colors.onHero }]} />
      </View>
      <Text variant="caption" color="onHeroVariant" style={styles.thresholdLabel}>
        {t(isDoubleTap ? 'testPad.doubleThreshold' : 'testPad.longThreshold', { value: thresholdMs })}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  statusDot: { width: 8, height: 8, borderRadius: 4 },
  statusText: { flex: 1 },
  reading: { marginTop: 16, marginBottom: 24 },
  track: { height: 16, borderRadius: 8, justifyContent: 'center' },
  fill: { height: 16, borderRadius: 8 },
  threshold: {
    position: 'absolute',
    left: `${THRESHOLD_PERCENT}%`,
    width: 3,
    height: 28,
    marginLeft: -1.5,
    borderRadius: 2,
  },
  thresholdLabel: { marginTop: 12, textAlign: 'center' },
});
