import { StyleSheet, View } from 'react-native';

import { useIsCompact, useIsNarrow } from '../../utils/hooks/windowSize';
import { Text } from '../base/Text';

/**
 * The title and supporting text of a row. `accessory` stands beside them, or below them at large font scales.
 * One that `isAccessoryWide`, such as a badge, also stands below them in a narrow window.
 */
export function RowText({
  title,
  titleColor,
  titleLineCount,
  description,
  descriptionColor,
  accessory,
  isAccessoryWide,
  children,
}) {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const isStacked = isAccessoryWide ? isNarrow : isCompact;
  return (
    <View style={[styles.container, isStacked && styles.stackedContainer]}>
      <View style={isStacked ? styles.stackedText : styles.text}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="supporting" color={descriptionColor ?? 'onSurfaceVariant'}>
            {description}
          </Text>
        )}
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedContainer: { flexDirection: 'column', alignItems: 'flex-start', gap: 6 },
  text: { flex: 1, gap: 1 },
  stackedText: { alignSelf: 'stretch' },
});
