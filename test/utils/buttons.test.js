import { isButtonRemapped, isButtonUnchecked } from '../../src/utils/configuration/buttons';
import { createChord, createConfig, createStateOverride } from '../support/createConfig';

const CHORDS = [createChord(['back', 'volume_down'], 'flashlight')];
const SUPPRESSED = { single: 'none', long: 'none', isBroken: true };

test.each([
  ['only the filter', true, { back: { debounceMs: 40 } }],
  ['only a triple tap', true, { back: { triple: 'home' } }],
  ['only an override', true, { back: { overrides: [createStateOverride('call', { long: 'none' })] } }],
  ['only a chord', true, { chords: CHORDS }],
  ['only the broken mark', false, { back: { isBroken: true } }],
  ['an override that is Default', false, { back: { overrides: [createStateOverride('call', { long: 'default' })] } }],
  ['a chord with a suppressed button', false, { chords: CHORDS, volume_down: SUPPRESSED }],
  ['a binding while undetectable', false, { back: { long: 'home' }, keyDetection: { back: 'undetectable' } }],
])('for a button with %s, isButtonRemapped is %s', (_description, isRemapped, fields) => {
  expect(isButtonRemapped(createConfig(fields), 'back')).toBe(isRemapped);
});

test.each([
  ['bound', true, { back: { long: 'home' } }],
  ['not bound', false, {}],
  ['bound and detected', false, { back: { long: 'home' }, keyDetection: { back: 'detected' } }],
  ['bound and marked broken', false, { back: SUPPRESSED }],
])('for a Back button that is %s, isButtonUnchecked is %s', (_description, isUnchecked, fields) => {
  expect(isButtonUnchecked(createConfig(fields), 'back')).toBe(isUnchecked);
});
