import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII } from '../../utils/theme';

const SNAP_POINTS = { tall: ['92%'], short: [320] };
const SPRING = { damping: 32, stiffness: 340, mass: 1, overshootClamping: true };

function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={0.6}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle are TalkBack stops with untranslated labels.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/** A modal bottom sheet that opens on mount. `ref.current.close()` animates it out and then calls `onClose`. */
export function Sheet({ ref, size, onClose, children }) {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <BottomSheet
          ref={ref}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          snapPoints={SNAP_POINTS[size]}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={SPRING}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
            <View style={styles.column}>{children}</View>
          </View>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  background: { borderTopLeftRadius: RADII.hero, borderTopRightRadius: RADII.hero },
  handle: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', marginVertical: 12 },
});
