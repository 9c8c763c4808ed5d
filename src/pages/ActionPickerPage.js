import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/base/IconButton';
import { SearchField } from '../components/base/SearchField';
import { Text } from '../components/base/Text';
import { ActionList } from '../components/bindings/ActionList';
import { VolumeDirectionList } from '../components/bindings/VolumeDirectionList';
import { Sheet } from '../components/layout/Sheet';
import { ChoiceRow } from '../components/rows/ChoiceRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig, useStatus } from '../stores/storeHooks';
import { createBinding, createVolumeBinding } from '../utils/configuration/bindings';
import { getBinding } from '../utils/configuration/configUpdates';
import { useBackHandler } from '../utils/hooks/useBackHandler';
import { useIsShortWindow } from '../utils/hooks/windowSize';
import { getBindingLabel } from '../utils/text/bindingTexts';
import { SPACING } from '../utils/theme';

const CHOOSER_ROUTES = { launch_app: 'AppChooser', launch_shortcut: 'ShortcutChooser' };

export function ActionPickerPage({ navigation, route }) {
  const { t } = useTranslation();
  const { target } = route.params;
  const config = useConfig();
  const status = useStatus();
  const { saveBinding } = useCommands();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const sheetRef = useRef(null);
  const [query, setQuery] = useState('');
  const [isChoosingDirection, setIsChoosingDirection] = useState(false);
  const currentBinding = getBinding(config, target);
  const button = t(`buttons.${target.buttonId}.name`);
  const subtitle = t('actionPicker.subtitle', {
    button: target.condition ? t('appBindings.buttonInApp', { button, app: target.condition.label }) : button,
    action: currentBinding ? getBindingLabel(t, currentBinding) : t('appBindings.inherited'),
  });

  const closeSheet = () => sheetRef.current?.close();
  const showActions = () => setIsChoosingDirection(false);
  useBackHandler(isFocused, isChoosingDirection ? showActions : closeSheet);

  async function saveAndClose(binding) {
    if (await saveBinding(target, binding)) closeSheet();
  }

  function selectAction(actionType) {
    Keyboard.dismiss();
    if (actionType === 'volume') setIsChoosingDirection(true);
    else if (actionType in CHOOSER_ROUTES) navigation.replace(CHOOSER_ROUTES[actionType], { target });
    else saveAndClose(createBinding(actionType));
  }

  // In a short window the field moves into the header, which leaves room for results above the keyboard.
  const searchField = <SearchField label={t('actionPicker.search')} query={query} onChangeQuery={setQuery} />;

  function renderActions() {
    return (
      <>
        {!isShortWindow && searchField}
        {target.condition && query === '' && (
          <RowGroup role="radiogroup">
            <ChoiceRow
              icon="equal"
              title={t('appBindings.inherited')}
              description={getBindingLabel(t, config.buttons[target.buttonId][target.gesture])}
              isSelected={!currentBinding}
              onPress={() => saveAndClose(undefined)}
            />
          </RowGroup>
        )}
        <ActionList
          query={query}
          currentBinding={currentBinding}
          status={status}
          onSelect={selectAction}
          onClearQuery={() => setQuery('')}
        />
      </>
    );
  }

  return (
    <Sheet ref={sheetRef} size={isChoosingDirection ? 'short' : 'tall'} onClose={navigation.goBack}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}>
          <View style={styles.header}>
            {isChoosingDirection && (
              <IconButton icon="arrow-left" label={t('actionPicker.allActions')} onPress={showActions} />
            )}
            <View style={styles.titles}>
              <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
                {t(`gestures.${target.gesture}.name`)}
              </Text>
              <Text variant="supporting" color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </Text>
            </View>
            {isShortWindow && !isChoosingDirection && <View style={styles.inlineSearch}>{searchField}</View>}
            <IconButton icon="close" label={t('actionPicker.close')} color="onSurfaceVariant" onPress={closeSheet} />
          </View>
          {isChoosingDirection ? (
            <VolumeDirectionList
              currentBinding={currentBinding}
              onSelect={(direction) => saveAndClose(createVolumeBinding(direction))}
            />
          ) : (
            renderActions()
          )}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.group, paddingHorizontal: SPACING.page },
  header: { flexDirection: 'row', alignItems: 'center' },
  inlineSearch: { flex: 1 },
  titles: { flex: 1, paddingHorizontal: 4 },
});
