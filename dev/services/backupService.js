function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function readFile(file) {
  return new Promise((resolve) => {
    // Unlike Blob.text(), FileReader honors a UTF-16 byte order mark, as the phone does.
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve({ ok: true, text: reader.result }));
    reader.addEventListener('error', () => resolve({ ok: false, reason: 'failed' }));
    reader.readAsText(file);
  });
}

export const backupService = {
  async saveFile(fileName, text) {
    const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
    return { ok: true };
  },
  async openFile(maxFileBytes) {
    const file = await chooseFile();
    if (!file) return { ok: false, reason: 'canceled' };
    return file.size > maxFileBytes ? { ok: false, reason: 'too_large' } : readFile(file);
  },
};
