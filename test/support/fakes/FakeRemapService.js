import { createEmitter } from './createEmitter';

export class FakeRemapService {
  isTestPadOpen = false;
  keyDetectionButtonId = null;
  #presses = createEmitter();
  #detections = createEmitter();

  setTestPadOpen(isOpen) {
    this.isTestPadOpen = isOpen;
  }

  setKeyDetectionButton(buttonId) {
    this.keyDetectionButtonId = buttonId;
  }

  subscribeToPresses(listener) {
    return this.#presses.subscribe(listener);
  }

  subscribeToKeyDetection(listener) {
    return this.#detections.subscribe(listener);
  }

  emitPress(press) {
    if (this.isTestPadOpen) this.#presses.emit({ foregroundPackage: 'app.rebutton', timestamp: 0, ...press });
  }

  emitKeyDown(buttonId) {
    if (buttonId === this.keyDetectionButtonId) this.#detections.emit(buttonId);
  }

  /** Clears both flags, as native code does when the activity pauses. */
  pauseActivity() {
    this.isTestPadOpen = false;
    this.keyDetectionButtonId = null;
  }
}
