import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Writes a zip no faster than its reader takes it, so that files don't pile up in memory. */
export class ZipWriter {
  private readonly zip = new ZipFile();
  private readonly sent: Promise<void>;
  private stopWaiting?: (reason: unknown) => void;

  constructor(private readonly destination: Writable) {
    this.sent = pipeline(this.zip.outputStream, destination);
    this.sent.catch((error: unknown) => this.stopWaiting?.(error));
  }

  addJson(path: string, data: object) {
    return this.add(path, Buffer.from(JSON.stringify(data, null, 2)), true);
  }

  addJpeg(path: string, bytes: Buffer) {
    return this.add(path, bytes, false);
  }

  end() {
    this.zip.end();
    return this.sent;
  }

  /** Resolves when the file's turn comes, and rejects if the reader has left. */
  private add(path: string, bytes: Buffer, compress: boolean): Promise<void> {
    if (this.destination.destroyed) return this.sent;
    // yazl keeps every callback to the end, so this one must let go of the bytes.
    const unsent = [bytes];
    return new Promise((resolve, reject) => {
      this.stopWaiting = reject;
      this.zip.addReadStreamLazy(path, { compress }, start => {
        start(null, Readable.from(unsent.splice(0)));
        resolve();
      });
    });
  }
}
