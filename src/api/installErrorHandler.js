/**
 * Records uncaught errors and reports them to React Native as non-fatal. A fatal error would destroy the React
 * instance, although an exception in an event handler or a timer leaves the screen usable.
 */
export function installErrorHandler(telemetry) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => {
    telemetry.recordCrash(error);
    const isFatal = false;
    defaultHandler(error, isFatal);
  });
}
