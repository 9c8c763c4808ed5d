/** Returns a line such as "volume_up long screen_off: volume down" for a { binding, target } of a plan. */
export function describeAssignment({ binding, target }) {
  const position = target
    ? (target.buttonIds ?? [target.buttonId, target.gesture, target.condition?.type])
    : ['nowhere'];
  const joinWords = (words) => words.filter(Boolean).join(' ');
  return `${joinWords(position)}: ${joinWords([binding.actionType, binding.param])}`;
}
