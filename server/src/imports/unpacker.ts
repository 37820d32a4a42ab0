import { createReadStream } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, gunzip } from 'node:zlib';
import {
  type Entry,
  fromBufferPromise,
  getFileNameLowLevel,
  openPromise,
  type ZipFile,
} from 'yauzl';
import { ApiError } from '../common/api-error';
import {
  cannotImport,
  fileTooLarge,
  nestedTooDeep,
  pathTooLong,
  tooManyFiles,
  unpacksTooLarge,
} from './import-errors';
import { IMPORT_LIMITS, unpackedLimit } from './import-limits';

export type Upload = Pick<Express.Multer.File, 'path' | 'size'>;

/** The upload itself, or a file inside it. Nothing is unpacked until it is read. */
export interface PackedFile {
  path: string;
  size: number;
  /** How many archives it lies in. */
  depth: number;
  stream: () => Promise<Readable>;
  read: () => Promise<Buffer>;
  /** Another file of the same archive, by its path from this one's folder. */
  beside: (path: string) => PackedFile | undefined;
}

const SYSTEM_LITTER = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/;

// Left to decode names, yauzl refuses a zip with a path that starts with "/". No name reaches our disk.
const ZIP_OPTIONS = { autoClose: false, decodeStrings: false };

const nameOf = (entry: Entry) =>
  getFileNameLowLevel(
    entry.generalPurposeBitFlag,
    entry.fileNameRaw,
    entry.extraFields,
    false,
  );

const isZip = (bytes: Buffer) =>
  /^504b(?:0304|0506)/.test(bytes.toString('hex', 0, 4));
const isGzip = (bytes: Buffer) =>
  bytes.length > 18 && bytes.toString('hex', 0, 2) === '1f8b';

/** Opens one upload's archives, and holds all of them together to the limits. */
export class Unpacker {
  readonly root: PackedFile;
  private bytesLeft: number;
  private diskLeft: number;
  private filesLeft: number = IMPORT_LIMITS.filesInArchive;
  private readonly zipsOnDisk: ZipFile[] = [];
  private readonly copiesOnDisk: string[] = [];

  constructor(private readonly upload: Upload) {
    this.bytesLeft = unpackedLimit(upload.size);
    this.diskLeft = 3 * upload.size;
    this.root = {
      path: '',
      size: upload.size,
      depth: 0,
      stream: () => Promise.resolve(createReadStream(upload.path)),
      read: () => this.read(this.root),
      beside: () => undefined,
    };
  }

  /** An archive's files, or any other file's bytes. */
  async open(file: PackedFile): Promise<PackedFile[] | Buffer> {
    if (file.size <= IMPORT_LIMITS.fileBytes) {
      const bytes = await file.read();
      return isZip(bytes)
        ? this.filesIn(file, () => fromBufferPromise(bytes, ZIP_OPTIONS))
        : bytes;
    }

    const path =
      file === this.root ? this.upload.path : await this.copyToDisk(file);
    if (!isZip(await firstBytes(path))) throw fileTooLarge();
    return this.filesIn(file, async () => {
      const zip = await openPromise(path, ZIP_OPTIONS);
      this.zipsOnDisk.push(zip);
      return zip;
    });
  }

  async close() {
    for (const zip of this.zipsOnDisk) zip.close();
    await Promise.all(this.copiesOnDisk.map(path => rm(path, { force: true })));
  }

  /** An archive hardly shrinks in another, so the copies needn't take much more room than the upload. */
  private async copyToDisk(file: PackedFile) {
    if (file.size > this.diskLeft) throw fileTooLarge();
    this.diskLeft -= file.size;
    const path = `${this.upload.path}-${this.copiesOnDisk.length}`;
    this.copiesOnDisk.push(path);
    await writeFile(path, await file.stream());
    return path;
  }

  private filesIn(archive: PackedFile, openZip: () => Promise<ZipFile>) {
    if (archive.depth >= IMPORT_LIMITS.archiveDepth) throw nestedTooDeep();
    return openZip()
      .then(zip => this.list(zip, archive))
      .catch(refuseAsDamaged);
  }

  private async list(zip: ZipFile, archive: PackedFile): Promise<PackedFile[]> {
    this.filesLeft -= zip.entryCount;
    if (this.filesLeft < 0) throw tooManyFiles();

    // Two recipes of one title may be two files of one name.
    const files: PackedFile[] = [];
    const byPath = new Map<string, PackedFile>();
    for await (const entry of zip.eachEntry()) {
      const path = posix.join(archive.path, nameOf(entry)).normalize();
      if (path.length > IMPORT_LIMITS.pathCharacters) throw pathTooLong();
      if (SYSTEM_LITTER.test(path)) continue;
      // yauzl fails a read that outgrows the size stated here.
      this.spend(entry.uncompressedSize);
      const file: PackedFile = {
        path,
        size: entry.uncompressedSize,
        depth: archive.depth + 1,
        stream: () => unzip(zip, entry),
        read: () => this.read(file),
        beside: other => byPath.get(posix.join(path, '..', other).normalize()),
      };
      files.push(file);
      byPath.set(path, file);
    }
    return files;
  }

  private async read({ size, stream }: PackedFile): Promise<Buffer> {
    if (size > IMPORT_LIMITS.fileBytes) throw fileTooLarge();
    const bytes = Buffer.concat((await (await stream()).toArray()) as Buffer[]);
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

async function unzip(zip: ZipFile, entry: Entry) {
  if (entry.isEncrypted())
    throw cannotImport('The archive is locked with a password');
  return zip.openReadStreamPromise(entry);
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
