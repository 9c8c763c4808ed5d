/** The preview records nothing. */
export const telemetry = {
  setEnabled() {},
  recordEvent() {},
  recordCrash() {},
};
