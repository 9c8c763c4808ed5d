import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '../../utils/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from './Row';

/** A row that reveals `text`, followed by `children`. */
export function ExpandableRow({ title, text, isInitiallyExpanded = false, children }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <Row aria-expanded={isExpanded} contentStyle={styles.header} onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="label" color="primary" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Row>
      {isExpanded && (
        <View style={styles.body}>
          <Text variant="supporting" color="onSurfaceVariant">
            {text}
          </Text>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.row },
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  body: { alignItems: 'flex-start', gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
