import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdtempSync,
} from 'node:fs';
import * as files from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';

/** A stand-in for the calls that an upload makes to react-native-blob-util, with real files and HTTP. */
export const blobUtilOnNode = {
  fs: {
    ...files,
    dirs: { CacheDir: mkdtempSync(join(tmpdir(), 'ladlebook-cache-')) },
    exists: async path => existsSync(path),
    isDir: async path => existsSync(path),
    appendFile: async (path, data, encoding) =>
      files.appendFile(
        path,
        encoding === 'uri' ? await files.readFile(data) : data,
      ),
  },
  wrap: path => createReadStream(path),
  config: ({ path }) => ({
    fetch: (method, url, headers, data) => ({
      async uploadProgress(onSent) {
        const reply = await axios({
          method,
          url,
          headers,
          data,
          proxy: false,
          responseType: 'stream',
          validateStatus: null,
          onUploadProgress: ({ loaded }) => onSent(loaded),
        });
        await pipeline(reply.data, createWriteStream(path));
        return { info: () => reply };
      },
    }),
  }),
};
