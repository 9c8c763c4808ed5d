import { NativeModules } from 'react-native';
import { toResult } from './toResult';

/** Writes and reads a text file that the user selects in the system's document picker. */
export function createBackupService() {
  const { RebuttonBackup } = NativeModules;
  return {
    saveFile: (fileName, text) =>
      toResult(RebuttonBackup.saveFile(fileName, text), { reasons: ['canceled'], defaultReason: 'failed' }),
    openFile: (maxFileBytes) =>
      toResult(RebuttonBackup.openFile(maxFileBytes), {
        valueKey: 'text',
        reasons: ['canceled', 'too_large'],
        defaultReason: 'failed',
      }),
  };
}
