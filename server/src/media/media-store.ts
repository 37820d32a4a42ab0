/** Where the bytes of photos live. Who may read them is the database's business. */
export abstract class MediaStore {
  /** Resolves once the file would survive a crash. */
  abstract write(name: string, bytes: Buffer): Promise<void>;

  /** Resolves to null if there is no such file. */
  abstract read(name: string): Promise<Buffer | null>;

  /** A name that is already gone is no error. */
  abstract remove(names: string[]): Promise<void>;
}
