import { connectModel } from './ai/model/connect-model';
import type { ServerParts } from './app.module';
import { GuardedFetcher } from './fetcher/guarded-fetcher';
import { SmtpMailer } from './mail/smtp-mailer';
import { DiskMediaStore } from './media/disk-media-store';
import type * as S3 from './media/s3-media-store';
import type { Settings } from './settings/settings';

/** The real model, mailer, fetcher and media store that the settings describe. */
export const realParts = (settings: Settings): ServerParts => ({
  settings,
  model: connectModel({
    url: settings.MODEL_URL,
    name: settings.MODEL_NAME,
    apiKey: settings.MODEL_API_KEY,
    contextTokens: settings.MODEL_CONTEXT_TOKENS,
    parallelCalls: settings.MODEL_PARALLEL_CALLS,
  }),
  mailer: settings.SMTP_URL
    ? new SmtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
    : null,
  fetcher: new GuardedFetcher({
    allowIPAddressList: settings.LINK_ALLOW_ADDRESSES,
  }),
  mediaStore: mediaStoreFor(settings),
});

function mediaStoreFor(settings: Settings) {
  const {
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    return new DiskMediaStore(settings.MEDIA_DIR);
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The S3 client is large, so it loads only if used.
  const { S3MediaStore } = require('./media/s3-media-store') as typeof S3;
  return new S3MediaStore({
    endpoint,
    region,
    bucket,
    accessKeyId,
    secretAccessKey,
  });
}
