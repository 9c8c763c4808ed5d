import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/base/Button';
import { ButtonHero } from '../components/bindings/ButtonHero';
import { ButtonNotes } from '../components/bindings/ButtonNotes';
import { GestureRow } from '../components/bindings/GestureRow';
import { UndetectableHero } from '../components/bindings/UndetectableHero';
import { StackPage } from '../components/layout/StackPage';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useCommands, useConfig, useConfigStore, useMissingPackages } from '../stores/storeHooks';
import { useFreshStatus } from '../stores/useFreshStatus';
import { PRIMARY_GESTURES, getKeyDetection } from '../utils/configuration/buttons';
import { listAppOverrides } from '../utils/configuration/conditions';
import { INITIAL_DEBOUNCE_MS } from '../utils/configuration/configSchema';
import { setButtonFields } from '../utils/configuration/configUpdates';
import { isServiceRunning } from '../utils/permissions';
import { formatAppCount } from '../utils/text/bindingTexts';

export function ButtonDetailPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId } = route.params;
  const config = useConfig();
  const status = useFreshStatus();
  const missingPackages = useMissingPackages();
  const updateConfig = useConfigStore((state) => state.updateConfig);
  const { confirmAndResetButton } = useCommands();
  const button = config.buttons[buttonId];
  const keyDetection = getKeyDetection(config, buttonId);
  const isUndetectable = keyDetection === 'undetectable';
  // Without the service no press can arrive, so the check would wrongly store "undetectable".
  const needsKeyDetection = keyDetection === 'unknown' && isServiceRunning(status);

  function openEditor(name, params) {
    if (needsKeyDetection) {
      navigation.navigate('KeyDetection', { buttonId, nextRoute: { name, params } });
    } else {
      navigation.navigate(name, params);
    }
  }

  function setDebounceEnabled(isEnabled) {
    const debounceMs = isEnabled ? INITIAL_DEBOUNCE_MS : 0;
    updateConfig((latestConfig) => setButtonFields(latestConfig, buttonId, { debounceMs }));
    if (isEnabled && needsKeyDetection) navigation.navigate('KeyDetection', { buttonId });
  }

  return (
    <StackPage title={t(`buttons.${buttonId}.name`)} onBack={navigation.goBack}>
      {isUndetectable ? (
        <UndetectableHero onCheckAgain={() => navigation.navigate('KeyDetection', { buttonId })} />
      ) : (
        <ButtonHero button={button} />
      )}
      <RowGroup>
        {PRIMARY_GESTURES.map((gesture) => (
          <GestureRow
            key={gesture}
            gesture={gesture}
            binding={button[gesture]}
            isChanged={button[gesture].actionType !== 'default'}
            isDisabled={isUndetectable}
            status={status}
            missingPackages={missingPackages}
            onPress={() => openEditor('ActionPicker', { target: { buttonId, gesture } })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="waveform"
          title={t('fields.debounceMs')}
          description={t('buttonDetail.debounceDescription')}
          isOn={button.debounceMs > 0}
          isDisabled={isUndetectable && button.debounceMs === 0}
          onChange={setDebounceEnabled}
        />
        <LinkRow
          icon="apps"
          title={t('fields.appBindings')}
          description={formatAppCount(t, listAppOverrides(button).length)}
          isDisabled={isUndetectable}
          onPress={() => openEditor('AppBindings', { buttonId })}
        />
      </RowGroup>
      <Button
        tone="text"
        icon="restore"
        label={t('buttonDetail.reset')}
        style={styles.reset}
        onPress={() => confirmAndResetButton(buttonId)}
      />
      {!isUndetectable && <ButtonNotes button={button} settings={config.settings} status={status} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  reset: { alignSelf: 'center' },
});
