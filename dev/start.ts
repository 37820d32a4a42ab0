import { join } from 'node:path';
import { seedSamples } from './samples/seedSamples';
import { startDevServer } from './server';
import { startSampleSite } from './site/startSampleSite';

async function startPreview(apiUrl: string) {
  process.env.API_URL = apiUrl;
  const vite = await import('vite');
  const preview = await vite.createServer({
    configFile: join(__dirname, 'web/vite.config.mts'),
    clearScreen: false,
    logLevel: 'warn',
  });
  await preview.listen();
  return { url: preview.resolvedUrls?.local[0], close: () => preview.close() };
}

async function start() {
  const api = await startDevServer();
  const [logins, site, preview] = await Promise.all([
    seedSamples(api.url),
    startSampleSite(),
    startPreview(api.url),
  ]);

  // npm passes Ctrl-C on to its child, which so gets it twice.
  let stopping: Promise<unknown> | undefined;
  const stop = () =>
    (stopping ??= Promise.all(
      [preview, site, api].map(part => part.close()),
    ).finally(() => process.exit()));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`
Ladlebook is running. Ctrl-C stops it.

  App            ${preview.url}
  API            ${api.url}
  Cooking site   ${site.url}  (for "From link")

Sign up, or sign in as:
${logins.map(({ email, password }) => `  ${email}  ${password}`).join('\n')}
`);
}

start().catch(error => {
  console.error(error.message);
  process.exit(1);
});
