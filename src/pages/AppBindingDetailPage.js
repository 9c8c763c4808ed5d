import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/base/Banner';
import { Button } from '../components/base/Button';
import { ButtonNotes } from '../components/bindings/ButtonNotes';
import { GestureRow } from '../components/bindings/GestureRow';
import { Hero, HeroMessage } from '../components/layout/Hero';
import { StackPage } from '../components/layout/StackPage';
import { RowGroup } from '../components/rows/RowGroup';
import { useCommands, useConfig, useMissingPackages, useStatus } from '../stores/storeHooks';
import { PRIMARY_GESTURES } from '../utils/configuration/buttons';
import { findOverride } from '../utils/configuration/conditions';

/** Edits the bindings of one button in one app. The app is stored once it has a binding of its own. */
export function AppBindingDetailPage({ navigation, route }) {
  const { t } = useTranslation();
  const { buttonId, condition } = route.params;
  const config = useConfig();
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const { confirmAndRemoveAppBinding } = useCommands();
  const button = config.buttons[buttonId];
  const appBinding = findOverride(button, condition);
  const buttonName = t(`buttons.${buttonId}.name`);

  async function removeAndClose() {
    if (await confirmAndRemoveAppBinding(buttonId, condition)) navigation.goBack();
  }

  return (
    <StackPage title={buttonName} onBack={navigation.goBack}>
      <Hero buttonIds={[buttonId]}>
        <HeroMessage
          icon="apps"
          title={t('appBindings.inApp', { app: condition.label })}
          message={t('appBindings.detailMessage')}
        />
      </Hero>
      {config.settings.excludedPackages.includes(condition.packageName) && (
        <Banner
          tone="error"
          icon="pause-circle"
          title={t('appBindings.excludedTitle')}
          message={t('appBindings.excludedMessage')}
          onPress={() => navigation.navigate('ExcludedApps')}
        />
      )}
      <RowGroup>
        {PRIMARY_GESTURES.map((gesture) => (
          <GestureRow
            key={gesture}
            gesture={gesture}
            binding={appBinding?.[gesture] ?? button[gesture]}
            isInherited={!appBinding?.[gesture]}
            isChanged={Boolean(appBinding?.[gesture])}
            status={status}
            missingPackages={missingPackages}
            onPress={() => navigation.navigate('ActionPicker', { target: { buttonId, gesture, condition } })}
          />
        ))}
      </RowGroup>
      {appBinding && (
        <Button
          tone="errorText"
          icon="delete-outline"
          label={t('appBindings.remove')}
          style={styles.remove}
          onPress={removeAndClose}
        />
      )}
      <ButtonNotes button={{ ...button, ...appBinding }} settings={config.settings} status={status} />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: 'center' },
});
