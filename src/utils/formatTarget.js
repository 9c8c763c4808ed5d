/** Returns an instruction such as "Hold Volume Down". */
export function formatTarget(t, { buttonId, gesture }) {
  return t(`gestures.${gesture}.instruction`, { button: t(`buttons.${buttonId}.name`) });
}
