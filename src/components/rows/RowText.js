import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../utils/hooks/windowSize';
import { Text } from '../base/Text';

/** The title and supporting text of a row. `accessory` stands beside them, or below them at large font scales. */
export function RowText({ title, titleColor, titleLineCount, description, descriptionColor, accessory, children }) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.stackedContainer]}>
      <View style={isCompact ? styles.stackedText : styles.text}>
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
