import fc from 'fast-check';

import { BUTTON_IDS, isButtonSuppressed } from '../../src/utils/configuration/buttons';
import { serializeConfig } from '../../src/utils/configuration/configText';
import { getBinding } from '../../src/utils/configuration/targets';
import { applyChanges } from '../../src/utils/plans/applyChanges';
import { listChangedBindings } from '../../src/utils/plans/configChanges';
import { listTargetButtonIds } from '../../src/utils/plans/jobs';
import { planPreset, PRESETS } from '../../src/utils/plans/presets';
import { planReplacement, POWER_BUTTON_ID } from '../../src/utils/plans/replacementPlan';
import { listLostJobs } from '../../src/utils/plans/safetyCheck';
import { configArbitrary } from '../support/configArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const STATUS = { apiLevel: 33, hasFlash: true };
const presetIds = fc.constantFrom(...Object.keys(PRESETS));
const brokenButtonIds = fc.constantFrom(...BUTTON_IDS, POWER_BUTTON_ID);

const assertProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

function listOverwrittenTargets(config, changes) {
  return listChangedBindings(changes)
    .map(({ target }) => target)
    .filter((target) => (getBinding(config, target)?.actionType ?? 'default') !== 'default');
}

test('a preset overwrites no binding unasked', () => {
  assertProperty(configArbitrary, presetIds, (config, presetId) => {
    expect(listOverwrittenTargets(config, planPreset(config, STATUS, presetId, false).changes)).toEqual([]);
  });
});

test('the guide overwrites no binding of another button', () => {
  assertProperty(configArbitrary, brokenButtonIds, (config, brokenButtonId) => {
    const targets = listOverwrittenTargets(config, planReplacement(config, { brokenButtonId }).changes);

    expect(targets.filter((target) => !listTargetButtonIds(target).includes(brokenButtonId))).toEqual([]);
  });
});

test('the guide leaves a valid configuration in which a button that presses itself is suppressed', () => {
  assertProperty(configArbitrary, fc.constantFrom(...BUTTON_IDS), (config, brokenButtonId) => {
    const nextConfig = applyChanges(config, planReplacement(config, { brokenButtonId, shouldDisable: true }).changes);

    expect(serializeConfig(nextConfig)).not.toBeNull();
    expect(isButtonSuppressed(nextConfig.buttons[brokenButtonId])).toBe(true);
  });
});

test('a second run of the guide changes nothing', () => {
  assertProperty(configArbitrary, fc.constantFrom(...BUTTON_IDS), (config, brokenButtonId) => {
    const options = { brokenButtonId, shouldDisable: true };
    const nextConfig = applyChanges(config, planReplacement(config, options).changes);

    expect(planReplacement(nextConfig, options).changes).toEqual([]);
  });
});

test('an unchanged configuration loses no job', () => {
  assertProperty(configArbitrary, (config) => {
    expect(listLostJobs(config, config)).toEqual([]);
  });
});
