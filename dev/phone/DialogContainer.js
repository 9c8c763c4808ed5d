import { useEffect } from 'react';
import { BackHandler, Modal, StyleSheet, View } from 'react-native';

/** Stands in for react-native-dialog's Dialog.Container, with the layout that it has on Android. */
export function DialogContainer({ visible, onBackdropPress, onRequestClose, contentStyle, headerStyle, children }) {
  // Android sends Back to an open Modal, and not to the screen behind it.
  useEffect(() => {
    if (!visible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [visible, onRequestClose]);

  return (
    <Modal transparent visible={visible} onRequestClose={onRequestClose}>
      <View style={styles.window}>
        <View testID="dialog-backdrop" style={styles.backdrop} onClick={onBackdropPress} />
        <View style={[styles.content, contentStyle]}>
          <View style={[styles.header, headerStyle]} />
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: 'rgba(0, 0, 0, 0.3)' },
  content: { minWidth: 300, margin: 16, padding: 16, borderRadius: 3, overflow: 'hidden', backgroundColor: 'white' },
  header: { margin: 12 },
});
