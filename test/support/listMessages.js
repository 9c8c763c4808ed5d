/** Flattens the nested `messages` of one language to [key, message] pairs. */
export function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[`${prefix}${name}`, value]] : listMessages(value, `${prefix}${name}.`),
  );
}
