import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/base/Banner';
import { ButtonCard } from '../components/bindings/ButtonCard';
import { ChordCard } from '../components/bindings/ChordCard';
import { MasterSwitch } from '../components/bindings/MasterSwitch';
import { MoreButtonsList } from '../components/bindings/MoreButtonsList';
import { PresetRows } from '../components/changes/PresetRows';
import { Page } from '../components/layout/Page';
import { TabTitle } from '../components/layout/TabTitle';
import { ServiceBanner } from '../components/permissions/ServiceBanner';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useCommands, useConfig, useMissingPackages, useStatus } from '../stores/storeHooks';
import {
  BUTTON_GROUPS,
  getKeyDetection,
  isButtonUnchecked,
  isButtonUsable,
  listRemappedButtonIds,
  NAVIGATION_BUTTON_IDS,
} from '../utils/configuration/buttons';
import { CHORD_ICON, getChordKey, listButtonChords } from '../utils/configuration/chords';
import { listLearnedKeyIds } from '../utils/configuration/learnedKeys';
import { isServiceRunning } from '../utils/permissions';
import { getButtonName, getChordName } from '../utils/text/bindingTexts';

export function ButtonsPage({ navigation }) {
  const { t } = useTranslation();
  const config = useConfig();
  const status = useStatus();
  const missingPackages = useMissingPackages();
  const { setMappingEnabled } = useCommands();
  const { mappingEnabled } = config.settings;
  const isRunning = isServiceRunning(status);
  const remappedButtonIds = listRemappedButtonIds(config);
  const isAnyButtonRemapped = remappedButtonIds.length > 0;
  const uncheckedButtonId = NAVIGATION_BUTTON_IDS.find((buttonId) => isButtonUnchecked(config, buttonId));

  const openButton = useCallback((buttonId) => navigation.navigate('ButtonDetail', { buttonId }), [navigation]);
  const openChord = useCallback((buttonIds) => navigation.navigate('Chord', { buttonIds }), [navigation]);
  const guideLink = {
    icon: 'wrench-outline',
    title: t('guide.linkTitle'),
    onPress: () => navigation.navigate('Guide'),
  };

  function renderButton(buttonId) {
    return (
      <ButtonCard
        key={buttonId}
        button={config.buttons[buttonId]}
        hasChord={listButtonChords(config, buttonId).length > 0}
        isRemapped={remappedButtonIds.includes(buttonId)}
        isUndetectable={getKeyDetection(config, buttonId) === 'undetectable'}
        isUnchecked={isButtonUnchecked(config, buttonId)}
        status={status}
        missingPackages={missingPackages}
        onOpen={openButton}
      />
    );
  }

  function renderChord(chord) {
    return (
      <ChordCard
        chord={chord}
        name={getChordName(t, config.buttons, chord.buttonIds)}
        isUsable={chord.buttonIds.every((buttonId) => isButtonUsable(config, buttonId))}
        status={status}
        missingPackages={missingPackages}
        onOpen={openChord}
      />
    );
  }

  function renderLink(routeName, icon, title, description) {
    return (
      <LinkRow icon={icon} title={title} description={description} onPress={() => navigation.navigate(routeName)} />
    );
  }

  const header = (
    <>
      <TabTitle>{t('tabs.Buttons')}</TabTitle>
      <ServiceBanner status={status} onPress={() => navigation.navigate('Permissions')} />
      {isRunning ? (
        <MasterSwitch
          isOn={mappingEnabled}
          remappedButtonIds={remappedButtonIds}
          buttonCount={Object.keys(config.buttons).length}
          onChange={setMappingEnabled}
        />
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
      {isRunning && uncheckedButtonId && (
        <Banner
          icon="help-circle-outline"
          title={t('buttonCard.checkTitle', { button: getButtonName(t, config.buttons[uncheckedButtonId]) })}
          message={t('buttonCard.checkMessage')}
          onPress={() => navigation.navigate('KeyDetection', { buttonId: uncheckedButtonId })}
        />
      )}
      {!isAnyButtonRemapped && <Banner {...guideLink} message={t('guide.linkDescription')} />}
      {BUTTON_GROUPS.map((buttonIds) => (
        <RowGroup key={buttonIds[0]}>{buttonIds.map(renderButton)}</RowGroup>
      ))}
    </>
  );

  const rows = [
    ...listLearnedKeyIds(config).map((buttonId) => ({ key: buttonId, renderRow: () => renderButton(buttonId) })),
    ...config.chords.map((chord) => ({ key: getChordKey(chord.buttonIds), renderRow: () => renderChord(chord) })),
    {
      key: 'AddButton',
      renderRow: () => renderLink('AddButton', 'plus', t('addButton.title'), t('addButton.description')),
    },
    {
      key: 'AddChord',
      renderRow: () => renderLink('AddChord', CHORD_ICON, t('chords.title'), t('chords.description')),
    },
  ];

  const footer = (
    <RowGroup title={t('presets.groupTitle')}>
      {isAnyButtonRemapped && <LinkRow {...guideLink} description={t('guide.linkDescription')} />}
      <PresetRows config={config} status={status} onOpen={(presetId) => navigation.navigate('Preset', { presetId })} />
    </RowGroup>
  );

  return (
    <Page isAboveTabBar>
      <MoreButtonsList header={header} rows={rows} footer={footer} />
    </Page>
  );
}
