import { Logger } from '@nestjs/common';
import { createServer } from './create-server';
import { realParts } from './real-parts';
import { readSettings } from './settings/settings';

async function start() {
  const settings = readSettings(process.env);
  const app = await createServer(realParts(settings));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`, 'Ladlebook');
}

start().catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(`Ladlebook can't start: ${message || code}`);
  process.exit(1);
});
