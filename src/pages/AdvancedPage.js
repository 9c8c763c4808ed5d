import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { TabPage } from '../components/layout/TabPage';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { TimingRow } from '../components/rows/TimingRow';
import { useCommands, useConfigStore, useStatus } from '../stores/storeHooks';
import { TIMING_LIMITS } from '../utils/configuration/configSchema';
import { formatAppCount } from '../utils/text/bindingTexts';

export function AdvancedPage({ navigation }) {
  const { t } = useTranslation();
  const status = useStatus();
  const settings = useConfigStore((state) => state.config.settings);
  const hasRejectedText = useConfigStore((state) => state.rejectedText !== null);
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const { saveBackup, openBackup, saveRejectedText, discardRejectedText } = useCommands();
  const { excludedPackages, ...formValues } = settings;
  // The form follows the store, so a field returns to its stored value when a save fails.
  const { control } = useForm({ values: formValues });

  function renderTiming(name, gesture) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <TimingRow
            gesture={gesture}
            description={t(`advanced.descriptions.${name}`)}
            valueMs={field.value}
            limits={TIMING_LIMITS[name]}
            onChange={field.onChange}
            onCommit={(valueMs) => updateSettings({ [name]: valueMs })}
          />
        )}
      />
    );
  }

  function renderSwitch(name, icon, descriptionKey = name) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SwitchRow
            icon={icon}
            title={t(`fields.${name}`)}
            description={t(`advanced.descriptions.${descriptionKey}`)}
            isOn={field.value}
            onChange={(isOn) => {
              field.onChange(isOn);
              updateSettings({ [name]: isOn });
            }}
          />
        )}
      />
    );
  }

  async function startRestore() {
    const backup = await openBackup();
    if (backup) navigation.navigate('Restore', { backup });
  }

  return (
    <TabPage title={t('tabs.Advanced')}>
      {hasRejectedText && (
        <RowGroup title={t('damagedSettings.title')}>
          <LinkRow
            icon="file-alert-outline"
            title={t('damagedSettings.save')}
            description={t('damagedSettings.saveDescription')}
            onPress={saveRejectedText}
          />
          <LinkRow icon="delete-outline" title={t('damagedSettings.discard')} onPress={discardRejectedText} />
        </RowGroup>
      )}
      <RowGroup title={t('advanced.timing')}>
        {renderTiming('longPressMs', 'long')}
        {renderTiming('doubleTapMs', 'double')}
        <LinkRow
          icon="pulse"
          title={t('testPad.title')}
          description={t('advanced.testPadDescription')}
          onPress={() => navigation.navigate('TestPad')}
        />
      </RowGroup>
      <RowGroup title={t('advanced.pause')}>
        {renderSwitch('pauseInCamera', 'camera-outline')}
        {renderSwitch('pauseOnCall', 'phone-outline', status.hasTelephony ? 'pauseOnCall' : 'pauseOnInternetCall')}
        <LinkRow
          icon="apps"
          title={t('fields.excludedPackages')}
          description={formatAppCount(t, excludedPackages.length)}
          onPress={() => navigation.navigate('ExcludedApps')}
        />
      </RowGroup>
      <Note icon="wrench-outline">{t('advanced.pauseExceptions')}</Note>
      <Note icon="tune-variant">{t('advanced.tileHint')}</Note>
      <RowGroup title={t('advanced.feedback')}>
        {renderSwitch('vibrationEnabled', 'vibrate')}
        <LinkRow
          icon="history"
          title={t('recentActivity.title')}
          description={t('recentActivity.description')}
          onPress={() => navigation.navigate('RecentActivity')}
        />
      </RowGroup>
      <RowGroup title={t('backup.groupTitle')}>
        <LinkRow
          icon="tray-arrow-up"
          title={t('backup.save')}
          description={t('backup.saveDescription')}
          onPress={saveBackup}
        />
        <LinkRow
          icon="tray-arrow-down"
          title={t('backup.restore')}
          description={t('backup.restoreDescription')}
          onPress={startRestore}
        />
      </RowGroup>
      <RowGroup title={t('advanced.privacy')}>{renderSwitch('telemetryOptIn', 'chart-box-outline')}</RowGroup>
    </TabPage>
  );
}
