import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

export const inDocuments = (path: string) => `${fs.dirs.DocumentDir}/${path}`;

export const uriOf = (path: string) => `file://${encodeURI(path)}`;
export const pathOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export async function removeIfPresent(path: string) {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** A move or a copy needs the folder to exist and, on iOS, the file not to. */
async function makeRoomFor(path: string) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  try {
    await fs.mkdir(folder);
  } catch (error) {
    if (!(await fs.isDir(folder))) throw error;
  }
  await removeIfPresent(path);
}

export async function move(from: string, to: string) {
  await makeRoomFor(to);
  await fs.mv(from, to);
}

const scratch = `${fs.dirs.CacheDir}/scratch`;
const scratchEmptied = removeIfPresent(scratch).catch(() => {});

/** A free path for a file that goes at the app's next start. */
export async function scratchPath(name: string) {
  const path = `${scratch}/${name}`;
  await scratchEmptied;
  await makeRoomFor(path);
  return path;
}
