import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { Device } from '../services/device/Device';
import { pathOf, removeIfPresent } from './fileSystem';
import { uploadForm } from './uploadForm';

async function prepare(uri: string, name: string) {
  // A cloud drive hands over a stream, not a file.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);

  const path = pathOf(copy.localUri);
  return uploadForm(path, name).finally(() => removeIfPresent(path));
}

export const documents: Device['documents'] = {
  async pick() {
    try {
      // No filter: the phone knows no type for most recipe apps' exports.
      const [{ uri, name: pickedName, size }] = await pick();
      const name = pickedName ?? 'export';
      return { name, size, prepare: () => prepare(uri, name) };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
