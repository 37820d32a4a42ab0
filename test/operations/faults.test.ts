import { randomUUID } from 'node:crypto';
import { apiClient, pull, recipeWrite, signUp } from '../../server/test/cooks';
import { newDatabase, newServer, until } from './support';

const COOKS = 4;
const WRITERS_PER_COOK = 3;
const EDITS_PER_RECIPE = 3;
const WRITES_BETWEEN_FAULTS = 100;

/** Every part names its edit, and their number differs, so a mix of two edits would show. */
const contentOf = (edit: number) => ({
  title: `Edit ${edit}`,
  ingredients: Array(30 - edit * 5).fill({
    name: `Ingredient of edit ${edit}`,
  }),
  steps: Array(5 + edit * 5).fill({ text: `Step of edit ${edit}` }),
});

test('no acknowledged write is lost or half-written when an instance dies and connections are cut', async () => {
  const database = await newDatabase();
  const startInstance = () =>
    newServer({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: '5' });
  const instances = await Promise.all([startInstance(), startInstance()]);
  const cooks = await Promise.all(
    Array.from({ length: COOKS }, () => signUp(instances[0].url)),
  );

  const load = { running: true, sent: 0, acknowledged: 0 };
  const outcomes = new Set();

  /** As a phone does: the same write again, to whichever instance, until it is acknowledged. */
  async function save(cook, id, edit) {
    const write = recipeWrite({
      ...contentOf(edit),
      baseRevision: edit - 1,
      writeId: randomUUID(),
    });
    await until(async () => {
      const { url } = instances[load.sent++ % instances.length];
      const outcome = await apiClient(url, cook.accessToken)
        .put(`/recipes/${id}`)
        .send(write)
        .then(
          ({ status }) => status,
          () => 'no reply',
        );
      outcomes.add(outcome);
      return outcome === 200;
    });
    load.acknowledged++;
  }

  async function keepWriting(cook) {
    const ids = [];
    while (load.running) {
      const id = randomUUID();
      for (let edit = 1; edit <= EDITS_PER_RECIPE; edit++)
        await save(cook, id, edit);
      ids.push(id);
    }
    return ids;
  }

  async function expectOnlyWholeRecipes() {
    const recipes = await database.sql(`
      SELECT revision, title,
        (SELECT json_agg(i) FROM ingredients i WHERE recipe_id = r.id) AS ingredients,
        (SELECT json_agg(s) FROM steps s WHERE recipe_id = r.id) AS steps
      FROM recipes r`);
    for (const recipe of recipes)
      expect(recipe).toMatchObject(contentOf(recipe.revision));
  }

  const writers = cooks.map(cook =>
    Array.from({ length: WRITERS_PER_COOK }, () => keepWriting(cook)),
  );
  const faults = [
    database.cutConnections,
    () => instances[0].stop('SIGKILL'),
    database.cutConnections,
    async () => (instances[0] = await startInstance()),
    () => instances[1].stop('SIGKILL'),
    database.cutConnections,
  ];
  try {
    for (const fault of faults) {
      const goal = load.acknowledged + WRITES_BETWEEN_FAULTS;
      await until(() => load.acknowledged >= goal);
      await fault();
      await expectOnlyWholeRecipes();
    }
  } finally {
    load.running = false;
  }

  for (const [index, cook] of cooks.entries()) {
    const written = (await Promise.all(writers[index])).flat();
    const { recipes } = await pull(
      apiClient(instances[0].url, cook.accessToken),
    );

    expect(recipes.map(({ id }) => id).sort()).toEqual(written.sort());
    for (const recipe of recipes) {
      // A lost edit would lower the revision, and one applied twice would raise it.
      expect(recipe).toMatchObject({
        ...contentOf(EDITS_PER_RECIPE),
        revision: EDITS_PER_RECIPE,
        lostVersions: [],
      });
    }
  }
  expect(outcomes).toEqual(new Set([200, 503, 'no reply']));
});
