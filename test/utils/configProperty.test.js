import fc from 'fast-check';

import { parseBackup, serializeBackup } from '../../src/utils/configuration/backupFile';
import { BUTTON_IDS } from '../../src/utils/configuration/buttons';
import { applyChanges, invertChanges, listChanges } from '../../src/utils/plans/configChanges';
import { planPreset, PRESETS } from '../../src/utils/plans/presets';
import { planReplacement } from '../../src/utils/plans/replacementPlan';
import { configArbitrary } from '../support/configArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const assertProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

function omitUpdateTimes(config) {
  const buttons = Object.entries(config.buttons).map(([buttonId, button]) => [buttonId, { ...button, updatedAt: 0 }]);
  return { ...config, buttons: Object.fromEntries(buttons) };
}

test('a backup restores the buttons and settings, and keeps the state of the installation', () => {
  assertProperty(configArbitrary, configArbitrary, (savedConfig, currentConfig) => {
    const { backup } = parseBackup(serializeBackup(savedConfig));
    const { telemetryOptIn, onboardingDone, accessibilitySkipped, brokenButtonIds } = currentConfig.settings;

    const restoredConfig = applyChanges(currentConfig, listChanges(currentConfig, backup));

    expect(omitUpdateTimes(restoredConfig)).toEqual({
      buttons: omitUpdateTimes(savedConfig).buttons,
      settings: { ...savedConfig.settings, telemetryOptIn, onboardingDone, accessibilitySkipped, brokenButtonIds },
      keyDetection: currentConfig.keyDetection,
    });
  });
});

test('the inverse of any changes undoes them', () => {
  assertProperty(configArbitrary, configArbitrary, (config, targetConfig) => {
    const changes = listChanges(config, targetConfig);

    const undoneConfig = applyChanges(applyChanges(config, changes), invertChanges(changes));

    expect(omitUpdateTimes(undoneConfig)).toEqual(omitUpdateTimes(config));
  });
});

test('the guide and the presets overwrite no binding unasked', () => {
  const buttonIds = fc.constantFrom(...BUTTON_IDS);
  assertProperty(
    configArbitrary,
    buttonIds,
    fc.constantFrom(...Object.keys(PRESETS)),
    (config, brokenButtonId, presetId) => {
      const changes = [
        ...planReplacement(config, { brokenButtonId }).changes,
        ...planPreset(config, presetId, false).changes,
      ];

      expect(changes.filter(({ buttonId, before }) => buttonId && before.actionType !== 'default')).toEqual([]);
    },
  );
});
