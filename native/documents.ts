import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { Device, PickedDocument } from '../services/device/Device';
import { move, pathOf, scratchPath, uriOf } from './fileSystem';

async function pickAndCopy(): Promise<PickedDocument> {
  // No filter: the phone knows no type for most recipe apps' exports.
  const [{ uri, name: pickedName, size }] = await pick();
  const name = pickedName ?? 'export';

  // A cloud drive hands over a stream of unknown length, which can't be uploaded.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = await scratchPath('import');
  await move(pathOf(copy.localUri), path);

  return {
    name,
    size,
    part: { uri: uriOf(path), name, type: 'application/octet-stream' },
  };
}

export const documents: Device['documents'] = {
  async pick() {
    try {
      return await pickAndCopy();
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
