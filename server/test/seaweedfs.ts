import {
  CreateBucketCommand,
  ListObjectsV2Command,
  S3Client,
} from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { S3Options } from '../src/media/s3-media-store';

const LOOPBACK = '127.0.0.1';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

/** Starts `weed` from PATH on loopback, with an empty bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'ladlebook-s3-'));
  const ports = await freePorts(PORT_FLAGS.length);
  const options: S3Options = {
    endpoint: `http://${LOOPBACK}:${ports[0]}`,
    region: 'us-east-1',
    bucket: 'photos',
    accessKeyId: 'ladlebook',
    secretAccessKey: randomUUID(),
  };
  const weed = spawn(
    'weed',
    [
      'server',
      `-dir=${directory}`,
      `-ip=${LOOPBACK}`,
      `-ip.bind=${LOOPBACK}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      `-filer.localSocket=${directory}/filer.sock`,
      '-s3',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${directory}/s3.sock`,
    ],
    {
      cwd: directory,
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        TMPDIR: directory,
        AWS_ACCESS_KEY_ID: options.accessKeyId,
        AWS_SECRET_ACCESS_KEY: options.secretAccessKey,
      },
    },
  );
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');
  const stop = async () => {
    weed.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  };

  const { endpoint, region, bucket, ...credentials } = options;
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
  });
  const keysStartingWith = async (Prefix: string) => {
    const list = new ListObjectsV2Command({ Bucket: bucket, Prefix });
    const { Contents = [] } = await client.send(list);
    return Contents.map(({ Key }) => Key);
  };

  const deadline = Date.now() + 90_000;
  for (;;) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: bucket }));
      return { options, keysStartingWith, stop };
    } catch (error) {
      if (weed.exitCode !== null || Date.now() > deadline) {
        await stop();
        throw new Error('SeaweedFS did not start', { cause: error });
      }
      await setTimeout(250);
    }
  }
}

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, LOOPBACK),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
