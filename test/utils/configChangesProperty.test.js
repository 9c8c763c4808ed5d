import fc from 'fast-check';

import { readConfig } from '../../src/utils/configuration/readConfig';
import { applyChanges } from '../../src/utils/plans/applyChanges';
import { invertChanges, listChanges } from '../../src/utils/plans/configChanges';
import { describeChange } from '../../src/utils/text/describeChange';
import { i18n } from '../../src/utils/text/i18n';
import { configArbitrary } from '../support/configArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { selectBehavior } from '../support/selectBehavior';

const assertProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

test('the changes between two configurations turn one into the other', () => {
  assertProperty(configArbitrary, configArbitrary, (config, nextConfig) => {
    const changedConfig = applyChanges(config, listChanges(config, nextConfig));

    expect(selectBehavior(changedConfig)).toEqual(selectBehavior(nextConfig));
  });
});

test('the inverse of any changes undoes them', () => {
  assertProperty(configArbitrary, configArbitrary, (config, nextConfig) => {
    const changes = listChanges(config, nextConfig);

    const undoneConfig = applyChanges(applyChanges(config, changes), invertChanges(changes));

    expect(selectBehavior(undoneConfig)).toEqual(selectBehavior(config));
  });
});

test('changes keep any other configuration valid', () => {
  assertProperty(configArbitrary, configArbitrary, configArbitrary, (config, nextConfig, otherConfig) => {
    const changedConfig = applyChanges(otherConfig, listChanges(config, nextConfig));

    expect(readConfig(changedConfig).invalidPaths).toEqual([]);
  });
});

test('no change reads the same before and after, unless its details tell the difference', () => {
  assertProperty(configArbitrary, configArbitrary, (config, nextConfig) => {
    const context = { t: i18n.t, appNames: new Map() };

    const descriptions = listChanges(config, nextConfig).map((change) => describeChange(context, change));

    expect(descriptions.filter(({ before, after, details }) => before === after && details.length === 0)).toEqual([]);
  });
});
