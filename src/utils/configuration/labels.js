export const MAX_LABEL_LENGTH = 80;

// The marks, embeddings, overrides and isolates that change the order in which the surrounding text is drawn.
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;

/** Returns `text` as one line of at most MAX_LABEL_LENGTH code points that cannot reorder the text around it. */
export function sanitizeLabel(text) {
  const label = text.replace(BIDI_CONTROLS, '').replace(LINE_BREAKS_AND_CONTROLS, ' ');
  if (label.length <= MAX_LABEL_LENGTH) return label;
  const codePoints = [...label];
  return codePoints.length > MAX_LABEL_LENGTH ? `${codePoints.slice(0, MAX_LABEL_LENGTH - 1).join('')}…` : label;
}
