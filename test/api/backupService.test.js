import { createBackupService } from '../../src/api/backupService';
import { createRejectingMethod, installNativeModule } from './nativeFakes';

function createService(nativeMethods) {
  installNativeModule('RebuttonBackup', nativeMethods);
  return createBackupService();
}

test('saves the text under the suggested file name', async () => {
  const saveFile = jest.fn(async () => null);

  expect(await createService({ saveFile }).saveFile('rebutton.json', '{}')).toEqual({ ok: true });
  expect(saveFile).toHaveBeenCalledWith('rebutton.json', '{}');
});

test.each(['canceled', 'failed'])('a save can end as %s', async (reason) => {
  const service = createService({ saveFile: createRejectingMethod(reason) });

  expect(await service.saveFile('rebutton.json', '{}')).toEqual({ ok: false, reason });
});

test('opens a file with a size limit', async () => {
  const openFile = jest.fn(async () => '{}');

  expect(await createService({ openFile }).openFile(1024)).toEqual({ ok: true, text: '{}' });
  expect(openFile).toHaveBeenCalledWith(1024);
});

test.each([
  ['canceled', 'canceled'],
  ['too_large', 'too_large'],
  ['EUNSPECIFIED', 'failed'],
])('a file rejected with code %s has the reason %s', async (code, reason) => {
  const service = createService({ openFile: createRejectingMethod(code) });

  expect(await service.openFile(1024)).toEqual({ ok: false, reason });
});
