import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Device } from '../services/device/Device';
import {
  inCache,
  inDocuments,
  makeRoomFor,
  nameOf,
  removeIfPresent,
  uriOf,
} from './fileSystem';

// Android lets other apps read only from the cache, and they read after the
// sheet has closed. So a shared file is a copy, which stays until the next start.
const outbox = inCache('outbox');
void removeIfPresent(outbox);

export const share: Device['share'] = {
  async text(title, message) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async file(path, type) {
    const copy = `${outbox}/${nameOf(path)}`;
    await makeRoomFor(copy);
    await BlobUtil.fs.cp(inDocuments(path), copy);
    await Share.open({ url: uriOf(copy), type, failOnCancel: false });
  },
};
