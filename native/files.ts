import BlobUtil from 'react-native-blob-util';
import type { Files } from '../services/device/Device';
import { download } from './download';
import {
  inDocuments,
  move,
  nameOf,
  pathOf,
  removeIfPresent,
  uriOf,
} from './fileSystem';

const { fs } = BlobUtil;

export const files: Files = {
  download,
  keep: (uri, path) => move(pathOf(uri), inDocuments(path)),
  remove: path => removeIfPresent(inDocuments(path)),

  async uri(path) {
    const file = inDocuments(path);
    return (await fs.exists(file)) ? uriOf(file) : null;
  },

  async uploadPart(path) {
    const uri = await files.uri(path);
    // Sending it anyway would look like a network failure.
    if (!uri) throw new Error(`No such file: ${path}`);
    return { uri, name: nameOf(path), type: 'image/jpeg' };
  },

  async list(path) {
    const folder = inDocuments(path);
    return (await fs.isDir(folder)) ? fs.ls(folder) : [];
  },
};
