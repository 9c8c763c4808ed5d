import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../../utils/theme';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from '../rows/Row';

const SETTINGS_SCREEN_IDS = { restrictedSettings: 'appInfo', battery: 'battery' };

/** An expandable answer to why the accessibility service is not running. */
export function HelpRow({ topicId, onOpenSettings }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Advanced Protection is known to be on when its topic is listed; the other causes are only possible.
  const [isExpanded, setIsExpanded] = useState(topicId === 'advancedProtection');
  const screenId = SETTINGS_SCREEN_IDS[topicId];

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <Row aria-expanded={isExpanded} contentStyle={styles.header} onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="label" color="primary" style={styles.title}>
          {t(`help.${topicId}.title`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Row>
      {isExpanded && (
        <View style={styles.body}>
          <Text variant="supporting" color="onSurfaceVariant">
            {t(`help.${topicId}.message`)}
          </Text>
          {screenId && (
            <Button isSmall tone="tonal" label={t(`help.${topicId}.action`)} onPress={() => onOpenSettings(screenId)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.row },
  header: { minHeight: 48 },
  title: { flex: 1 },
  body: { alignItems: 'flex-start', gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
