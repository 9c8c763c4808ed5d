import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { ButtonCard } from '../components/bindings/ButtonCard';
import { MasterSwitch } from '../components/bindings/MasterSwitch';
import { PresetRows } from '../components/changes/PresetRows';
import { TabPage } from '../components/layout/TabPage';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useConfig, useConfigStore, useMissingPackages, useStatus } from '../stores/storeHooks';
import { BUTTON_GROUPS, getKeyDetection, listRemappedButtonIds } from '../utils/configuration/buttons';
import { isServiceRunning } from '../utils/permissions';

export function ButtonsPage({ navigation }) {
  const { t } = useTranslation();
  const config = useConfig();
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const { mappingEnabled } = config.settings;
  const remappedButtonIds = listRemappedButtonIds(config);
  const isAnyButtonRemapped = remappedButtonIds.length > 0;

  const openButton = useCallback((buttonId) => navigation.navigate('ButtonDetail', { buttonId }), [navigation]);
  const setMappingEnabled = (isEnabled) => updateSettings({ mappingEnabled: isEnabled });
  const guideLink = {
    icon: 'wrench-outline',
    title: t('guide.linkTitle'),
    onPress: () => navigation.navigate('Guide'),
  };

  return (
    <TabPage title={t('tabs.Buttons')}>
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      {isServiceRunning(status) ? (
        <MasterSwitch isOn={mappingEnabled} remappedButtonIds={remappedButtonIds} onChange={setMappingEnabled} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t('master.label')}
            description={t(mappingEnabled ? 'master.waiting' : 'common.off')}
            isOn={mappingEnabled}
            onChange={setMappingEnabled}
          />
        </RowGroup>
      )}
      {!isAnyButtonRemapped && <Banner {...guideLink} message={t('guide.linkDescription')} />}
      {BUTTON_GROUPS.map((buttonIds) => (
        <RowGroup key={buttonIds[0]}>
          {buttonIds.map((buttonId) => (
            <ButtonCard
              key={buttonId}
              button={config.buttons[buttonId]}
              isRemapped={remappedButtonIds.includes(buttonId)}
              isUndetectable={getKeyDetection(config, buttonId) === 'undetectable'}
              status={status}
              missingPackages={missingPackages}
              onOpen={openButton}
            />
          ))}
        </RowGroup>
      ))}
      <RowGroup title={t('presets.groupTitle')}>
        {isAnyButtonRemapped && <LinkRow {...guideLink} description={t('guide.linkDescription')} />}
        <PresetRows
          config={config}
          status={status}
          onOpen={(presetId) => navigation.navigate('Preset', { presetId })}
        />
      </RowGroup>
    </TabPage>
  );
}
