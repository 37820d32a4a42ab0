import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { drawDish } from './drawDish';
import { indexPage, recipePage } from './pages';
import { SITE_RECIPES } from './recipes';

type Route = [type: string, body: () => string | Promise<Buffer>];

const routes = new Map<string, Route>([
  ['/', ['text/html', indexPage]],
  ['/site.css', ['text/css', () => readFile(require.resolve('./site.css'))]],
]);
for (const recipe of SITE_RECIPES) {
  routes.set(`/${recipe.slug}`, ['text/html', () => recipePage(recipe)]);
  routes.set(`/${recipe.slug}.jpg`, [
    'image/jpeg',
    () => drawDish(recipe.colors),
  ]);
}

/** Serves a small cooking site on loopback. `links` are its recipes' addresses. */
export async function startSampleSite({ port = 0 } = {}) {
  const server = createServer(async (request, response) => {
    const route = routes.get(request.url?.split('?')[0] ?? '');
    if (!route) return response.writeHead(404).end('No such page');
    const [type, body] = route;
    response.setHeader('content-type', type).end(await body());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    links: SITE_RECIPES.map(({ slug }) => `${url}/${slug}`),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
