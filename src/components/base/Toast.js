import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_CONTENT_WIDTH } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Toast({ message, isError, bottomOffset, onDismiss }) {
  // The edge-to-edge window is not resized for the keyboard, which would cover the message.
  useEffect(() => {
    if (isError) Keyboard.dismiss();
  }, [isError]);

  return (
    <Snackbar
      visible
      role="alert"
      elevation={0}
      duration={isError ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={styles.toast}
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} size={20} color="inverseOnSurface" />
        <Text variant="label" color="inverseOnSurface" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', pointerEvents: 'none' },
  toast: { borderRadius: 16, marginHorizontal: 16, pointerEvents: 'none' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
