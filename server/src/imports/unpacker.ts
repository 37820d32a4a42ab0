import { open, readFile } from 'node:fs/promises';
import { posix } from 'node:path';
import { promisify } from 'node:util';
import { constants, gunzip } from 'node:zlib';
import { fromBufferPromise, openPromise, type ZipFile } from 'yauzl';
import { ApiError } from '../common/api-error';
import {
  cannotImport,
  fileTooLarge,
  nestedTooDeep,
  tooManyFiles,
  unpacksTooLarge,
} from './import-errors';
import { IMPORT_LIMITS, unpackedLimit } from './import-limits';

export type Upload = Pick<Express.Multer.File, 'path' | 'size'>;

/** The upload itself, or a file inside it. Nothing is unpacked until it is read. */
export interface PackedFile {
  path: string;
  /** How many archives it lies in. */
  depth: number;
  read: () => Promise<Buffer>;
  /** Another file of the same archive, by its path from this one's folder. */
  beside(path: string): PackedFile | undefined;
}

const SYSTEM_LITTER = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/;

export const isZip = (bytes: Buffer) =>
  /^504b(?:0304|0506)/.test(bytes.toString('hex', 0, 4));
const isGzip = (bytes: Buffer) =>
  bytes.length > 18 && bytes.toString('hex', 0, 2) === '1f8b';

/** Opens one upload's archives, and holds all of them together to the limits. */
export class Unpacker {
  private bytesLeft: number;
  private filesLeft: number = IMPORT_LIMITS.filesInArchive;
  private onDisk?: ZipFile;

  constructor(private readonly upload: Upload) {
    this.bytesLeft = unpackedLimit(upload.size);
  }

  async files(): Promise<PackedFile[]> {
    const { path, size } = this.upload;
    if (!isZip(await firstBytes(path))) {
      const read = () => this.read(size, () => readFile(path));
      return [{ path: '', depth: 0, read, beside: () => undefined }];
    }
    this.onDisk = await openPromise(path, { autoClose: false }).catch(
      refuseAsDamaged,
    );
    return this.list(this.onDisk, 1).catch(refuseAsDamaged);
  }

  async filesInside(archive: PackedFile, bytes: Buffer): Promise<PackedFile[]> {
    if (archive.depth >= IMPORT_LIMITS.archiveDepth) throw nestedTooDeep();
    return this.list(
      await fromBufferPromise(bytes),
      archive.depth + 1,
      archive.path,
    );
  }

  close() {
    this.onDisk?.close();
  }

  private async list(
    zip: ZipFile,
    depth: number,
    folder = '',
  ): Promise<PackedFile[]> {
    this.filesLeft -= zip.entryCount;
    if (this.filesLeft < 0) throw tooManyFiles();

    const files = new Map<string, PackedFile>();
    for await (const entry of zip.eachEntry()) {
      const path = posix.join(folder, entry.fileName);
      if (SYSTEM_LITTER.test(path)) continue;
      // yauzl fails a read that outgrows the size stated here.
      this.spend(entry.uncompressedSize);
      const unzip = async () => {
        if (entry.isEncrypted())
          throw cannotImport('The archive is locked with a password');
        const stream = await zip.openReadStreamPromise(entry);
        return Buffer.concat((await stream.toArray()) as Buffer[]);
      };
      files.set(path, {
        path,
        depth,
        read: () => this.read(entry.uncompressedSize, unzip),
        beside: other => files.get(posix.join(path, '..', other)),
      });
    }
    return [...files.values()];
  }

  private async read(
    size: number,
    load: () => Promise<Buffer>,
  ): Promise<Buffer> {
    if (size > IMPORT_LIMITS.fileBytes) throw fileTooLarge();
    const bytes = await load();
    return isGzip(bytes) ? this.gunzip(bytes) : bytes;
  }

  private gunzip(bytes: Buffer): Promise<Buffer> {
    // A gzip file ends with its unpacked size, unless it was cut short.
    const size = bytes.readUInt32LE(bytes.length - 4);
    if (size > IMPORT_LIMITS.fileBytes)
      throw cannotImport('The file is damaged, or larger than 32 MB');
    this.spend(size);
    return promisify(gunzip)(bytes, {
      maxOutputLength: size,
      chunkSize: size + constants.Z_MIN_CHUNK,
    });
  }

  private spend(bytes: number) {
    this.bytesLeft -= bytes;
    if (this.bytesLeft < 0) throw unpacksTooLarge();
  }
}

async function firstBytes(path: string): Promise<Buffer> {
  const file = await open(path);
  return (await file.read(Buffer.alloc(4), 0, 4).finally(() => file.close()))
    .buffer;
}

function refuseAsDamaged(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : cannotImport('This archive is damaged or incomplete. Export it again');
}
