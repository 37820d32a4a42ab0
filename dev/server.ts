import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createServer } from '../server/src/create-server';
import { realParts } from '../server/src/real-parts';
import { readSettings } from '../server/src/settings/settings';
import { ensureDevDatabase } from './database';
import { ConsoleMailer } from './mailer';
import { StandInModel } from './model/stand-in-model';

/** The real server, with a stand-in for the model and the mailer unless their settings name real ones. */
export async function startDevServer() {
  const settings = readSettings({
    // Sign-ins outlive it, because refresh tokens don't depend on the secret.
    JWT_SECRET: randomBytes(48).toString('base64'),
    MEDIA_DIR: join(__dirname, '../.dev-data/media'),
    LOG_LEVEL: 'warn',
    // The sample cooking site is on loopback.
    LINK_ALLOW_ADDRESSES: '127.0.0.1',
    ...process.env,
    DATABASE_URL: await ensureDevDatabase(),
  });
  const real = realParts(settings);
  const app = await createServer({
    ...real,
    model: settings.MODEL_URL ? real.model : new StandInModel(),
    mailer: real.mailer ?? new ConsoleMailer(),
  });
  await app.listen(settings.PORT, settings.HOST).catch(cause => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${settings.PORT} is in use: free it, or set PORT.`, {
      cause,
    });
  });
  return { url: await app.getUrl(), close: () => app.close() };
}
