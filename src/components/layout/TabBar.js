import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../utils/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { BottomBar } from './BottomBar';

/** `tabs` is a list of { name, label, icon }. */
export function TabBar({ tabs, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.surface, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}>
      <BottomBar role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => onSelect(name)}
            >
              <View style={styles.tabContent}>
                <View
                  style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
                >
                  <Icon name={icon} color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
                </View>
                <Text variant="badge" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} maxFontSizeMultiplier={1.5}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, borderRadius: 20 },
  tabContent: { alignItems: 'center', gap: 4, paddingTop: 10, paddingBottom: 8 },
  indicator: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
