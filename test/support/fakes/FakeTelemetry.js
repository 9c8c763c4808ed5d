/** Keeps every call, enabled or not, so that tests see all that the app hands over. */
export class FakeTelemetry {
  isEnabled = false;
  events = [];
  crashes = [];

  setEnabled(isEnabled) {
    this.isEnabled = isEnabled;
  }

  recordEvent(name, properties) {
    this.events.push({ name, properties });
  }

  recordCrash(error) {
    this.crashes.push(error);
  }
}
