import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Device } from '../services/device/Device';
import { inDocuments, nameOf, scratchPath, uriOf } from './fileSystem';

export const share: Device['share'] = {
  async text(title, message) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async file(path, type) {
    // Android lets other apps read only from the cache, and they read after the sheet has closed.
    const copy = await scratchPath(nameOf(path));
    await BlobUtil.fs.cp(inDocuments(path), copy);
    await Share.open({ url: uriOf(copy), type, failOnCancel: false });
  },
};
