import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsCompact, useIsNarrow } from '../../utils/hooks/windowSize';
import { RADII, TONES } from '../../utils/theme';
import { Chevron } from './Chevron';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message. It is a link if `onPress` is given; otherwise it can hold an `action` element. */
export function Banner({ tone = 'tonal', icon, title, message, action, onPress }) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isStacked = useIsNarrow();
  const { background, foreground } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];

  const content = (
    <View style={styles.content}>
      {!isCompact && <Icon name={icon} color={foreground} />}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={!isStacked && styles.text}>
          <Text variant="rowTitle" color={foreground}>
            {title}
          </Text>
          <Text variant="supporting" color={foreground}>
            {message}
          </Text>
        </View>
        {action}
      </View>
      {onPress && <Chevron color={foreground} />}
    </View>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role="button" style={style} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.group },
  content: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedBody: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flex: 1 },
});
