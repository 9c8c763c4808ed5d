import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../utils/theme';
import { Duration } from '../base/Duration';
import { Text } from '../base/Text';
import { StackedRow } from './Row';
import { RowText } from './RowText';

/** A duration slider. `onChange` follows the thumb, and `onCommit` is called once, on release. */
export function SliderRow({ leading, title, description, valueMs, limits, stepMs, onChange, onCommit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDragging = useRef(false);

  function finishDrag(nextValueMs) {
    isDragging.current = false;
    onChange(nextValueMs);
    onCommit(nextValueMs);
  }

  // TalkBack and hardware keyboards change the value without the start and complete events of a drag.
  function changeValue(nextValueMs) {
    if (isDragging.current) onChange(nextValueMs);
    else finishDrag(nextValueMs);
  }

  const value = (
    <Duration valueMs={valueMs} valueVariant="heroTitle" unitVariant="supporting" unitColor="onSurfaceVariant" />
  );

  return (
    <StackedRow>
      <View style={styles.header}>
        {leading}
        <RowText title={title} description={description} accessory={value} />
      </View>
      <View>
        <Slider
          // The native slider ignores the aria-* aliases.
          accessibilityLabel={title}
          accessibilityValue={{ text: t('common.milliseconds', { value: valueMs }) }}
          value={valueMs}
          minimumValue={limits.minMs}
          maximumValue={limits.maxMs}
          step={stepMs}
          thumbSize={20}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.disabled}
          style={styles.slider}
          onSlidingStart={() => (isDragging.current = true)}
          onValueChange={changeValue}
          onSlidingComplete={finishDrag}
        />
        <View aria-hidden style={styles.limits}>
          {[limits.minMs, limits.maxMs].map((limitMs) => (
            <Text key={limitMs} variant="caption" color="onSurfaceVariant">
              {t('common.milliseconds', { value: limitMs })}
            </Text>
          ))}
        </View>
      </View>
    </StackedRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -2 },
  limits: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6, pointerEvents: 'none' },
});
