import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { signUp } from '../../server/test/cooks';
import { PROJECT } from './serverProcess';
import {
  documentedSteps,
  newDatabase,
  newFolder,
  newServer,
  runShell,
} from './support';

test('a fresh clone builds and starts by the documented steps, and keeps a recipe across a restart', async () => {
  const folder = await newFolder();
  await runShell(documentedSteps('Build'), folder, {
    REPOSITORY: pathToFileURL(PROJECT).href,
  });

  const database = await newDatabase();
  const start = (PORT: string) =>
    newServer(
      { DATABASE_URL: database.url, PORT },
      {
        command: `exec ${documentedSteps('Start')}`,
        cwd: join(folder, 'ladlebook'),
      },
    );
  const first = await start('0');
  const cook = await signUp(first.url);
  const recipe = await cook.saveRecipe();
  expect(await first.stop()).toBe(0);

  await start(new URL(first.url).port);
  await cook.get(`/recipes/${recipe.id}`).expect(200, recipe);
}, 600_000);
