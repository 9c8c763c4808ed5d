// Turns typed text into the parameter of "open_link" or "send_broadcast". Each parser returns { param } or { error }.
import { broadcastActionSchema, linkSchema, RESERVED_BROADCAST_PATTERN } from './configSchema';

const WEB_SCHEME = /^https?:\/\//i;
const HOST_WITH_DOT = /^[^/?#:]+\.[^/?#:]/;
const ORIGIN_AND_PATH = /^(https?:\/\/[^/?#]*)(.*)$/is;
// A lone surrogate, on which encodeURIComponent throws, stays in the text for the schema to refuse.
const UNENCODED_CHARACTERS = /[^!-~\ud800-\udfff]+/gu;
const NON_ASCII_CHARACTER = /[^ -~]/;

function validateParameter(schema, param) {
  const { success, error } = schema.safeParse(param);
  if (success) return { param };
  return { error: error.issues.some(({ code }) => code === 'too_big') ? 'tooLong' : 'invalid' };
}

function parseLink(text) {
  if (!WEB_SCHEME.test(text) && !HOST_WITH_DOT.test(text)) return { error: 'invalid' };
  const [, origin, path] = ORIGIN_AND_PATH.exec(WEB_SCHEME.test(text) ? text : `https://${text}`);
  if (NON_ASCII_CHARACTER.test(origin)) return { error: 'internationalHost' };
  return validateParameter(linkSchema, origin.toLowerCase() + path.replace(UNENCODED_CHARACTERS, encodeURIComponent));
}

function parseBroadcastAction(text) {
  if (RESERVED_BROADCAST_PATTERN.test(text)) return { error: 'reserved' };
  return validateParameter(broadcastActionSchema, text);
}

const PARSERS = { open_link: parseLink, send_broadcast: parseBroadcastAction };

export function parseParameter(actionType, typedText) {
  const text = typedText.trim();
  return text === '' ? { error: 'empty' } : PARSERS[actionType](text);
}
