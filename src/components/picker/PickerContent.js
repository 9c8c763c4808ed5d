import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../utils/theme';
import { SheetOpenContext } from '../layout/Sheet';

const ScrollContext = createContext(null);

/** The scrolling part of the Action Picker. With `shouldCenterAnchor`, it opens at its ScrollAnchor. */
export function PickerContent({ shouldCenterAnchor, children }) {
  const canScroll = use(SheetOpenContext) && shouldCenterAnchor;
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const anchorRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const hasScrolled = useRef(false);

  useEffect(() => {
    if (!canScroll || viewportHeight === 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    anchorRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const isVisible = top + height <= viewportHeight - bottom;
      if (!isVisible) scrollRef.current?.scrollTo({ y: top - (viewportHeight - height) / 2, animated: false });
    });
  }, [canScroll, viewportHeight, bottom]);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: bottom + SPACING.page }]}>
        <ScrollContext value={anchorRef}>{children}</ScrollContext>
      </View>
    </BottomSheetScrollView>
  );
}

export function ScrollAnchor({ isActive, children }) {
  const anchorRef = use(ScrollContext);
  return (
    <View ref={isActive ? anchorRef : undefined} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.group, paddingHorizontal: SPACING.page },
});
