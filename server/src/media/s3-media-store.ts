import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { MediaStore } from './media-store';

const MAX_KEYS_PER_DELETE = 1000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A bucket of a self-hosted, S3-compatible store, which several instances can share. */
export class S3MediaStore extends MediaStore {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, ...credentials }: S3Options) {
    super();
    this.bucket = bucket;
    this.client = new S3Client({
      endpoint,
      region,
      credentials,
      // Self-hosted stores seldom have a host name per bucket, or the newer checksums.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: 3000, socketTimeout: 15_000 },
    });
  }

  async write(name: string, bytes: Buffer) {
    await this.client.send(
      new PutObjectCommand({ Bucket: this.bucket, Key: name, Body: bytes }),
    );
  }

  async read(name: string) {
    try {
      const { Body } = await this.client.send(
        new GetObjectCommand({ Bucket: this.bucket, Key: name }),
      );
      return Body ? Buffer.from(await Body.transformToByteArray()) : null;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(names: string[]) {
    for (let start = 0; start < names.length; start += MAX_KEYS_PER_DELETE) {
      const batch = names.slice(start, start + MAX_KEYS_PER_DELETE);
      const { Errors: [refusal] = [] } = await this.client.send(
        new DeleteObjectsCommand({
          Bucket: this.bucket,
          Delete: { Objects: batch.map(Key => ({ Key })), Quiet: true },
        }),
      );
      // A batch answers 200 even when some of its keys were refused.
      if (refusal) {
        throw new Error(`Couldn't remove ${refusal.Key}: ${refusal.Code}`);
      }
    }
  }
}
