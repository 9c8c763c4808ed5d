import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ignoreSecondTap } from '../../utils/secondTaps';
import { MAX_CONTENT_WIDTH, RADII } from '../../utils/theme';

const TALL_HEIGHT = '92%';
const SHORT_HEIGHT = 320;
const INSTANT = { duration: 1 };
const SPRING = { damping: 32, stiffness: 340, mass: 1, overshootClamping: true };
const OPEN_TIMEOUT_MS = 300;

/** Provides whether the enclosing Sheet has opened, so that its content can scroll. */
export const SheetOpenContext = createContext(false);

// The library's own background and handle are TalkBack stops with untranslated labels.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/**
 * The bottom sheet of a route that the navigator slides in and out.
 * `onDismiss` reports a drag to the bottom or a tap outside, and must remove the route.
 */
export function Sheet({ isShort, onDismiss, children }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const sheetRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  // The library can mount the sheet off screen: https://github.com/gorhom/react-native-bottom-sheet/issues/2721
  useEffect(() => {
    if (isOpen) return undefined;
    let timeoutId = setTimeout(function reopenSheet() {
      sheetRef.current.snapToIndex(0);
      timeoutId = setTimeout(reopenSheet, OPEN_TIMEOUT_MS);
    }, OPEN_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={StyleSheet.absoluteFill}
          onPress={ignoreSecondTap(onDismiss)}
        />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          snapPoints={[isShort ? SHORT_HEIGHT * Math.max(fontScale, 1) : TALL_HEIGHT]}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={isOpen ? SPRING : INSTANT}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={(index) => index >= 0 && setIsOpen(true)}
          onClose={onDismiss}
        >
          <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
            <View style={styles.column}>
              <SheetOpenContext value={isOpen}>{children}</SheetOpenContext>
            </View>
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
