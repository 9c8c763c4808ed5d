export const CHORD_ICON = 'set-center';

/** Returns a string that is equal for the same two buttons in either order. */
export function getChordKey(buttonIds) {
  return [...buttonIds].sort().join('+');
}

export function findChord(config, buttonIds) {
  const chordKey = getChordKey(buttonIds);
  return config.chords.find((chord) => getChordKey(chord.buttonIds) === chordKey);
}

export function listButtonChords(config, buttonId) {
  return config.chords.filter(({ buttonIds }) => buttonIds.includes(buttonId));
}
