import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ignoreSecondTap } from '../../utils/secondTaps';
import { RADII, SPACING } from '../../utils/theme';
import { Button } from './Button';
import { Text } from './Text';
import { IconTile } from './Tile';

const MAX_WIDTH = 400;
const MAX_HEIGHT_RATIO = 0.86;

/** `Container` is react-native-dialog's container on the phone. `onClose` receives whether the user confirmed. */
export function Dialog({ Container, isVisible, content, onClose }) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive } = content;
  const cancelDialog = () => onClose(false);
  const contentStyle = {
    ...styles.content,
    width: Math.min(window.width - 3 * SPACING.page, MAX_WIDTH),
    maxHeight: window.height * MAX_HEIGHT_RATIO,
    backgroundColor: colors.dialog,
  };

  return (
    <Container
      visible={isVisible}
      contentStyle={contentStyle}
      headerStyle={styles.header}
      onBackdropPress={ignoreSecondTap(cancelDialog)}
      onRequestClose={cancelDialog}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <IconTile icon={icon} tone={isDestructive ? 'error' : 'tonal'} size={48} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </ScrollView>
      <View style={styles.actions}>
        {cancelLabel && <Button isSmall tone="text" label={cancelLabel} onPress={cancelDialog} />}
        <Button
          isSmall
          tone={isDestructive && cancelLabel ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { minWidth: 0, margin: 0, padding: 0, borderRadius: RADII.hero, elevation: 0 },
  header: { margin: 0 },
  body: { padding: 24, paddingBottom: 8, gap: 8 },
  title: { marginTop: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, padding: 24, paddingTop: 14 },
});
