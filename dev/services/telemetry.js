/** The preview records nothing. */
export const telemetry = {
  setEnabled() {},
  record() {},
  recordCrash() {},
};
