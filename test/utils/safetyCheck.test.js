import { createVolumeBinding } from '../../src/utils/configuration/bindings';
import { getConditionKey } from '../../src/utils/configuration/conditions';
import { listLostJobs } from '../../src/utils/plans/safetyCheck';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { MAPS, MUSIC } from '../support/sampleApps';

const OFF = { single: 'none', long: 'none' };
const BROKEN = { isBroken: true };
const REMAPPING_OFF = { settings: { mappingEnabled: false } };
const EXTERNAL_KEY = { key: { keyCode: 24, deviceDescriptor: 'shutter' } };
const REPAIRED_BACK = { back: BROKEN, volume_down: { long: 'back' } };
const REPAIRED_VOLUME = { volume_down: BROKEN, volume_up: { long: createVolumeBinding('down') } };
const IN_MAPS = `app:${MAPS.packageName}`;

/** Returns a line such as "back call" for each lost job. */
function listLosses(fields, nextFields) {
  return listLostJobs(createConfig(fields), createConfig(nextFields)).map(({ jobId, conditions }) =>
    [jobId, ...conditions.map(getConditionKey)].join(' '),
  );
}

function addOverrides(fields, buttonId, ...overrides) {
  return { ...fields, [buttonId]: { ...fields[buttonId], overrides } };
}

test.each(['back', 'home', 'recents', 'volume_up', 'volume_down'])('disabling %s loses its job', (buttonId) => {
  expect(listLosses({}, { [buttonId]: OFF })).toEqual([buttonId]);
});

describe('a disabled Back is', () => {
  test.each([
    ['its own long press', { back: { single: 'none' } }],
    ['a volume key', { volume_down: { long: 'back' } }],
    ['a triple tap', { volume_down: { triple: 'back' } }],
    ['a chord', { chords: [createChord(['volume_up', 'volume_down'], 'back')] }],
    ['a learned key', { key_side: { single: 'back' } }],
    ['the system, which withholds the key', { keyDetection: { back: 'undetectable' } }],
  ])('covered by %s', (_, fields) => {
    expect(listLosses({}, { back: OFF, ...fields })).toEqual([]);
  });

  test.each([
    ['the headset', { headset: { long: 'back' } }],
    ['an external key', { key_shutter: { ...EXTERNAL_KEY, single: 'back' } }],
    ['an undetectable button', { recents: { long: 'back' }, keyDetection: { recents: 'undetectable' } }],
    ['a broken button', { volume_down: { ...BROKEN, long: 'back' } }],
    ['a chord with a broken button', { home: BROKEN, chords: [createChord(['volume_up', 'home'], 'back')] }],
    ['a binding in one app', { volume_down: { overrides: [createAppOverride(MAPS, { long: 'back' })] } }],
  ])('not covered by %s', (_, fields) => {
    expect(listLosses(fields, { back: OFF, ...fields })).toEqual(['back']);
  });
});

test('a Default long press of Home does not go home', () => {
  expect(listLosses({}, { home: { single: 'none' } })).toEqual(['home']);
});

test('a job that was already lost is not reported again', () => {
  expect(listLosses({ back: OFF }, { back: OFF, volume_up: { long: 'search' } })).toEqual([]);
});

test('removing a replacement from an external key is reported', () => {
  const fields = { back: BROKEN, key_shutter: { ...EXTERNAL_KEY, single: 'back' } };

  expect(listLosses(fields, { back: BROKEN })).toEqual(['back']);
});

describe('broken marks', () => {
  test('removing the replacement of a broken button loses its job', () => {
    expect(listLosses(REPAIRED_VOLUME, { volume_down: BROKEN })).toEqual(['volume_down']);
  });

  test('removing the replacement together with the mark loses the job', () => {
    expect(listLosses(REPAIRED_BACK, {})).toEqual(['back']);
  });

  test('setting a mark loses nothing', () => {
    expect(listLosses({}, { back: BROKEN })).toEqual([]);
  });

  test('clearing a mark loses nothing', () => {
    expect(listLosses(REPAIRED_BACK, { ...REPAIRED_BACK, back: {} })).toEqual([]);
  });

  test('disabling a button while marking it loses its job', () => {
    expect(listLosses({}, { volume_down: { ...BROKEN, ...OFF } })).toEqual(['volume_down']);
  });
});

describe('overrides', () => {
  const searchInMaps = createAppOverride(MAPS, { long: 'search' });

  test('the only Back can be lost in one app', () => {
    const nextFields = addOverrides(
      REPAIRED_BACK,
      'volume_down',
      searchInMaps,
      createAppOverride(MUSIC, { double: 'search' }),
    );

    expect(listLosses(REPAIRED_BACK, nextFields)).toEqual([`back ${IN_MAPS}`]);
  });

  test('a general edit can lose a job in an app that overrides the other gesture', () => {
    const overrides = [searchInMaps];

    expect(listLosses({ back: { overrides } }, { back: { single: 'none', overrides } })).toEqual([`back ${IN_MAPS}`]);
  });

  test('an override in an excluded app has no effect', () => {
    const fields = { settings: { excludedPackages: [MAPS.packageName] } };

    expect(listLosses(fields, addOverrides(fields, 'back', createAppOverride(MAPS, OFF)))).toEqual([]);
  });

  test.each(['call', 'lock_screen', 'media_playing', 'screen_off'])('a repair can be lost under %s', (type) => {
    const nextFields = addOverrides(REPAIRED_VOLUME, 'volume_up', createStateOverride(type, { long: 'next_track' }));

    expect(listLosses(REPAIRED_VOLUME, nextFields)).toEqual([`volume_down ${type}`]);
  });

  test('navigation is not needed with the screen off', () => {
    const override = createStateOverride('screen_off', { long: 'next_track' });

    expect(listLosses(REPAIRED_BACK, addOverrides(REPAIRED_BACK, 'volume_down', override))).toEqual([]);
  });

  test('the call pause gives a working button its job back', () => {
    const fields = { back: OFF, volume_down: { long: 'back' } };
    const override = createStateOverride('call', { long: 'mic_mute' });

    expect(listLosses(fields, addOverrides(fields, 'volume_down', override))).toEqual([]);
  });

  test('in the call pause, the repair of another button keeps its gesture', () => {
    const fields = { back: BROKEN, home: { long: 'home' } };

    expect(listLosses(fields, { ...fields, home: { single: 'back', long: 'home' } })).toEqual(['home call']);
  });

  test('a job can be lost only when two conditions hold together', () => {
    const overrides = [searchInMaps, createStateOverride('media_playing', { single: 'play_pause' })];

    expect(listLosses({}, { back: { overrides } })).toEqual([`back ${IN_MAPS} media_playing`]);
  });

  test('apps with the same override are all named', () => {
    const overrides = [MAPS, MUSIC].map((app) => createAppOverride(app, OFF));

    expect(listLosses({}, { back: { overrides } })).toEqual([`back ${IN_MAPS} app:${MUSIC.packageName}`]);
  });

  test('overridden states do not multiply the reads of the app conditions', () => {
    function countReads(stateTypes) {
      let readCount = 0;
      const appOverrides = Array.from({ length: 100 }, (_, index) => {
        const override = createAppOverride({ packageName: `com.example.app${index}`, label: '' }, { single: 'search' });
        const condition = new Proxy(override.condition, { get: (target, name) => (readCount++, target[name]) });
        return { ...override, condition };
      });
      const stateOverrides = stateTypes.map((type) => createStateOverride(type, { single: 'search' }));
      listLostJobs(createConfig(), createConfig({ back: { overrides: [...appOverrides, ...stateOverrides] } }));
      return readCount;
    }

    expect(countReads(['call', 'lock_screen', 'media_playing'])).toBeLessThan(1.2 * countReads([]));
  });

  test('the reads of the overrides grow linearly with their number', () => {
    function countReads(overrideCount) {
      let readCount = 0;
      const overrides = Array.from({ length: overrideCount }, (_, index) => {
        const override = createAppOverride({ packageName: `com.example.app${index}`, label: '' }, OFF);
        return new Proxy(override, { get: (target, name) => (readCount++, target[name]) });
      });
      listLostJobs(createConfig(), createConfig({ back: { overrides } }));
      return readCount;
    }

    expect(countReads(1000)).toBeLessThanOrEqual(11 * countReads(100));
  });
});

describe('the master switch', () => {
  test('turning it off loses a repair', () => {
    expect(listLosses(REPAIRED_BACK, { ...REPAIRED_BACK, ...REMAPPING_OFF })).toEqual(['back']);
  });

  test('turning it off loses nothing without a broken button', () => {
    const fields = { back: OFF, volume_down: { long: 'back' } };

    expect(listLosses(fields, { ...fields, ...REMAPPING_OFF })).toEqual([]);
  });

  test('turning it on loses the job of a disabled button', () => {
    expect(listLosses({ home: OFF, ...REMAPPING_OFF }, { home: OFF })).toEqual(['home']);
  });

  test('an update that turns it on and removes a repair loses that job', () => {
    expect(listLosses({ ...REPAIRED_BACK, ...REMAPPING_OFF }, { back: BROKEN })).toEqual(['back']);
  });

  test('an edit while it is off is checked as if it were on', () => {
    expect(listLosses(REMAPPING_OFF, { home: OFF, ...REMAPPING_OFF })).toEqual(['home']);
  });
});

describe('a pause', () => {
  const MAPS_EXCLUDED = { settings: { excludedPackages: [MAPS.packageName] } };

  test('excluding an app loses the repair of Back there', () => {
    expect(listLosses(REPAIRED_BACK, { ...REPAIRED_BACK, ...MAPS_EXCLUDED })).toEqual([`back ${IN_MAPS}`]);
  });

  test('excluding an app keeps the repair of Volume Down', () => {
    expect(listLosses(REPAIRED_VOLUME, { ...REPAIRED_VOLUME, ...MAPS_EXCLUDED })).toEqual([]);
  });

  test('a repair that remains only on a chord is lost during calls', () => {
    const chords = [createChord(['volume_up', 'volume_down'], 'back')];

    expect(listLosses({ ...REPAIRED_BACK, chords }, { back: BROKEN, chords })).toEqual(['back call']);
  });
});
