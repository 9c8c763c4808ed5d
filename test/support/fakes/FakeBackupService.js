/** `fileText` is the file that the user picks. `failureReason`, if set, is the result of every call. */
export class FakeBackupService {
  fileText = '';
  savedFiles = [];
  failureReason = null;
  pickerCount = 0;

  async saveFile(fileName, text) {
    this.pickerCount += 1;
    if (this.failureReason) return { ok: false, reason: this.failureReason };
    this.savedFiles.push({ fileName, text });
    return { ok: true };
  }

  async openFile(maxFileBytes) {
    this.pickerCount += 1;
    if (this.failureReason) return { ok: false, reason: this.failureReason };
    if (Buffer.byteLength(this.fileText) > maxFileBytes) return { ok: false, reason: 'too_large' };
    return { ok: true, text: this.fileText };
  }
}
