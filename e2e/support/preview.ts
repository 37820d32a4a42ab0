import { join } from 'node:path';

const configFile = join(__dirname, '../../dev/web/vite.config.mts');

export async function buildPreview(outDir: string) {
  const { build } = await import('vite');
  await build({ configFile, logLevel: 'error', build: { outDir } });
}

/** Serves a built preview on loopback, in front of the API at `apiUrl`. */
export async function servePreview(outDir: string, apiUrl: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile,
    logLevel: 'silent',
    build: { outDir },
    server: { proxy: { '/api/': { target: apiUrl } } },
    preview: { port: 0 },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
