import { randomUUID } from 'node:crypto';
import { pull } from '../../test/cooks';
import { createThrowawayDatabase } from '../../test/postgres';
import { startTestServer } from '../../test/test-server';
import { MIGRATIONS } from '../migrations';
import { RecipeEntity } from '../recipes/entities/recipe.entity';
import { Database } from './database';
import { prepareDatabase } from './prepare-database';

let server, db, cook, other;
beforeAll(async () => {
  server = await startTestServer();
  db = server.app.get(Database);
  [cook, other] = [await server.signUp(), await server.signUp()];

  const category = await other
    .put(`/categories/${randomUUID()}`)
    .send({ name: 'Soups' });
  const { id } = await other.saveRecipe({
    visibility: 'public',
    categoryIds: [category.body.id],
    writeId: randomUUID(),
  });
  await other.saveRecipe({
    id,
    title: 'Lost',
    updatedAt: '2020-01-01T00:00:00Z',
  });
  await other.put(`/recipes/${id}/favorite`);
  await other.put(`/recipes/${id}/rating`).send({ stars: 5 });
  await pull(other);
});
afterAll(() => server.close());

const relations = (condition: string) =>
  server.sql(
    `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND ${condition}`,
  );

describe('row-level security', () => {
  test('is on for every table', async () => {
    expect(
      await relations(`relkind IN ('r', 'p') AND NOT relrowsecurity`),
    ).toEqual([]);
  });

  test('is skipped by no view', async () => {
    expect(await relations(`relkind IN ('v', 'm')`)).toEqual([]);
  });

  test('is skipped by no function whose tables a caller could swap', async () => {
    expect(
      await server.sql(
        `SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef AND proconfig IS NULL`,
      ),
    ).toEqual([]);
  });

  test("shows a query without filters none of another cook's rows", async () => {
    const visible = [];
    for (const { relname } of await relations(`relkind = 'r'`)) {
      visible.push(
        ...(await server.sqlAs(cook.id, `SELECT * FROM ${relname}`)),
      );
    }
    expect(new Set(visible.map(row => row.owner_id ?? row.id))).toEqual(
      new Set([cook.id]),
    );
  });

  test('shows a query outside a transaction nothing, also on a connection that was privileged', async () => {
    const count = () => db.repository(RecipeEntity).count();
    expect(await db.privileged(count)).toBe(1);
    expect(await count()).toBe(0);
    expect(await db.readAs(other.id, count)).toBe(1);
    expect(await count()).toBe(0);
  });
});

test('every entity matches its table', async () => {
  for (const { target } of db.manager.dataSource.entityMetadatas) {
    expect(await db.repository(target).find()).toEqual([]);
  }
});

test('a transaction that fails leaves no rows and runs no follow-up', async () => {
  const followUp = jest.fn();
  const failing = db.writeAs(cook.id, async () => {
    await db.rows(
      `INSERT INTO categories (owner_id, name) VALUES ($1, 'Half')`,
      [cook.id],
    );
    db.afterCommit(followUp);
    throw new Error('Halfway');
  });

  await expect(failing).rejects.toThrow('Halfway');
  expect(await server.sqlAs(cook.id, 'SELECT * FROM categories')).toEqual([]);
  expect(followUp).not.toHaveBeenCalled();
});

test('a sweep is skipped while another of its name runs', async () => {
  const second = jest.fn();
  let first;
  const finishFirst = await new Promise(started => {
    first = db.sweep('test', () => new Promise(finish => started(finish)));
  });
  await db.sweep('test', second);
  expect(second).not.toHaveBeenCalled();

  finishFirst();
  await first;
  await db.sweep('test', second);
  expect(second).toHaveBeenCalled();
});

test('instances that start together migrate an empty database once', async () => {
  const database = await createThrowawayDatabase();
  try {
    await Promise.all([1, 2, 3].map(() => prepareDatabase(database.url)));
    expect(await database.sql('SELECT * FROM migrations')).toHaveLength(
      MIGRATIONS.length,
    );
  } finally {
    await database.drop();
  }
});
