import { createEmitter } from './createEmitter';

const EMPTY_CHECK_RESULT = { hasScreenTurnedOff: false, hasMediaPlayed: false, buttonIds: [] };
const EMPTY_ACTIVITY_FIELDS = {
  secondButtonId: null,
  gesture: null,
  timestamp: 0,
  actionType: null,
  direction: null,
  permissionId: null,
  count: 1,
};

export class FakeRemapService {
  isTestPadOpen = false;
  keyDetectionButtonId = null;
  isLearningKey = false;
  screenOffCheck = { isArmed: false, isMediaPlaying: false, ...EMPTY_CHECK_RESULT };
  activityEntries = [];
  #hasStartedKeyDetection = false;
  #presses = createEmitter();
  #detections = createEmitter();
  #systemNavigations = createEmitter();
  #learnedKeys = createEmitter();
  #screenOffCheckChanges = createEmitter();
  #activityChanges = createEmitter();

  setTestPadOpen(isOpen) {
    this.isTestPadOpen = isOpen;
  }

  setKeyDetectionButton(buttonId) {
    this.keyDetectionButtonId = buttonId;
    this.#hasStartedKeyDetection ||= buttonId !== null;
  }

  setKeyLearning(isOn) {
    this.isLearningKey = isOn;
  }

  setScreenOffCheck(isArmed) {
    this.emitScreenOffCheck({ isArmed, ...(isArmed && EMPTY_CHECK_RESULT) });
  }

  async getScreenOffCheck() {
    return { ok: true, check: this.screenOffCheck };
  }

  async listRecentActivity() {
    return { ok: true, entries: this.activityEntries };
  }

  subscribeToPresses(listener) {
    return this.#presses.subscribe(listener);
  }

  subscribeToKeyDetection(listener) {
    return this.#detections.subscribe(listener);
  }

  subscribeToSystemNavigation(listener) {
    return this.#systemNavigations.subscribe(listener);
  }

  subscribeToKeyLearning(listener) {
    return this.#learnedKeys.subscribe(listener);
  }

  subscribeToScreenOffCheck(listener) {
    return this.#screenOffCheckChanges.subscribe(listener);
  }

  subscribeToActivity(listener) {
    return this.#activityChanges.subscribe(listener);
  }

  emitPress(press) {
    if (this.isTestPadOpen) this.#presses.emit({ foregroundPackage: 'app.rebutton', timestamp: 0, ...press });
  }

  emitKeyDown(buttonId) {
    if (this.keyDetectionButtonId !== null) this.#detections.emit(buttonId);
  }

  /** As on a phone, the report can follow the pause that ends the check. */
  emitSystemNavigation(buttonId) {
    if (this.#hasStartedKeyDetection) this.#systemNavigations.emit(buttonId);
  }

  emitLearnedKey(fields) {
    if (this.isLearningKey) this.#learnedKeys.emit({ deviceName: null, buttonId: null, isTypingKey: false, ...fields });
  }

  emitScreenOffCheck(fields) {
    this.screenOffCheck = { ...this.screenOffCheck, ...fields };
    this.#screenOffCheckChanges.emit();
  }

  emitActivity(fields) {
    const entry = { id: this.activityEntries.length, ...EMPTY_ACTIVITY_FIELDS, ...fields };
    this.activityEntries = [entry, ...this.activityEntries];
    this.#activityChanges.emit();
  }

  /** Ends every capture, as native code does when the activity pauses. */
  pauseActivity() {
    this.isTestPadOpen = false;
    this.keyDetectionButtonId = null;
    this.isLearningKey = false;
  }
}
