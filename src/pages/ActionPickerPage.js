import { useIsFocused } from '@react-navigation/native';
import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Note } from '../components/base/Note';
import { SearchField } from '../components/base/SearchField';
import { Sheet } from '../components/layout/Sheet';
import { ActionList } from '../components/picker/ActionList';
import { ActionRow } from '../components/picker/ActionRow';
import { CallOfferRow } from '../components/picker/CallOfferRow';
import { PickerContent } from '../components/picker/PickerContent';
import { PickerHeader } from '../components/picker/PickerHeader';
import { VolumeDirectionList } from '../components/picker/VolumeDirectionList';
import { ChoiceRow } from '../components/rows/ChoiceRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig, useStatus } from '../stores/storeHooks';
import { createBinding, createVolumeBinding } from '../utils/configuration/bindings';
import { getBinding } from '../utils/configuration/targets';
import { getInheritedBinding } from '../utils/configuration/inheritedBinding';
import { useBackHandler } from '../utils/hooks/useBackHandler';
import { useCloseRoute } from '../utils/hooks/useCloseRoute';
import { getBindingLabel, getInheritedLabel } from '../utils/text/bindingTexts';

const PARAMETER_ROUTES = {
  launch_app: 'AppChooser',
  launch_shortcut: 'ShortcutChooser',
  open_link: 'ParameterEntry',
  send_broadcast: 'ParameterEntry',
};

export function ActionPickerPage({ navigation, route }) {
  const { t } = useTranslation();
  const { target } = route.params;
  const config = useConfig();
  const status = useStatus();
  const { saveBinding } = useCommands();
  const isFocused = useIsFocused();
  const closeRoute = useCloseRoute();
  const [query, setQuery] = useState('');
  const [isChoosingDirection, setIsChoosingDirection] = useState(false);
  const currentBinding = getBinding(config, target);
  const conditionType = target.condition?.type;
  const isPausedInCalls = config.settings.pauseOnCall && conditionType !== 'call';

  const showActions = () => setIsChoosingDirection(false);
  useBackHandler(isFocused && isChoosingDirection, showActions);

  const saveAndClose = useCallback(
    async (binding, savedTarget = target) => {
      Keyboard.dismiss();
      if (await saveBinding(savedTarget, binding)) closeRoute();
    },
    [target, saveBinding, closeRoute],
  );

  const selectAction = useCallback(
    (actionType) => {
      Keyboard.dismiss();
      if (actionType === 'volume') setIsChoosingDirection(true);
      else if (actionType in PARAMETER_ROUTES) navigation.replace(PARAMETER_ROUTES[actionType], { target, actionType });
      else saveAndClose(createBinding(actionType));
    },
    [target, navigation, saveAndClose],
  );

  function renderCallOffer() {
    if (!isPausedInCalls || target.buttonIds) return null;
    const callTarget = { ...target, condition: { type: 'call' } };
    const callBinding = getBinding(config, callTarget);
    if (callBinding?.actionType === 'mic_mute') return null;
    return (
      <CallOfferRow callBinding={callBinding} onPress={() => saveAndClose(createBinding('mic_mute'), callTarget)} />
    );
  }

  function renderAction(actionType) {
    return (
      <Fragment key={actionType}>
        <ActionRow
          actionType={actionType}
          target={target}
          selectedBinding={currentBinding?.actionType === actionType ? currentBinding : null}
          status={status}
          isPausedInCalls={isPausedInCalls}
          onSelect={selectAction}
        />
        {actionType === 'mic_mute' && renderCallOffer()}
      </Fragment>
    );
  }

  function renderActions() {
    return (
      <>
        {conditionType === 'screen_off' && query === '' && <Note>{t('actionPicker.screenOffNote')}</Note>}
        {conditionType && query === '' && (
          <RowGroup role="radiogroup">
            <ChoiceRow
              icon="equal"
              title={getInheritedLabel(t, target.condition)}
              description={getBindingLabel(t, getInheritedBinding(config, target))}
              isSelected={!currentBinding}
              onPress={() => saveAndClose(undefined)}
            />
          </RowGroup>
        )}
        <ActionList
          query={query}
          conditionType={conditionType}
          renderAction={renderAction}
          onClearQuery={() => setQuery('')}
        />
      </>
    );
  }

  const searchField = <SearchField label={t('actionPicker.search')} query={query} onChangeQuery={setQuery} />;
  return (
    <Sheet isShort={isChoosingDirection} onDismiss={closeRoute}>
      <PickerHeader
        target={target}
        buttons={config.buttons}
        currentBinding={currentBinding}
        searchField={isChoosingDirection ? null : searchField}
        onBack={isChoosingDirection ? showActions : null}
        onClose={closeRoute}
      />
      {/* The key starts the directions, the search results and the whole list each at their own scroll position. */}
      <PickerContent key={`${isChoosingDirection}:${query === ''}`} shouldCenterAnchor={query === ''}>
        {isChoosingDirection ? (
          <VolumeDirectionList
            currentBinding={currentBinding}
            onSelect={(direction) => saveAndClose(createVolumeBinding(direction))}
          />
        ) : (
          renderActions()
        )}
      </PickerContent>
    </Sheet>
  );
}
