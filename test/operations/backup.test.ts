import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { apiClient, pull, signUp } from '../../server/test/cooks';
import { uploadPhoto } from '../../server/test/pictures';
import { onServer } from '../../server/test/postgres';
import {
  afterThisTest,
  documentedSteps,
  newDatabase,
  newFolder,
  newServer,
  runShell,
} from './support';

/** As the operator's page has it: an owner that may create roles and is no superuser. */
async function newInstallation() {
  const owner = `ladlebook_test_${randomBytes(6).toString('hex')}`;
  const password = randomUUID();
  await onServer(
    `CREATE ROLE ${owner} LOGIN CREATEROLE PASSWORD '${password}'; GRANT ${owner} TO CURRENT_USER`,
  );
  afterThisTest(async () => {
    const { rows } = await onServer(
      'SELECT DISTINCT roleid::regrole::text AS name FROM pg_auth_members WHERE member = $1::regrole',
      [owner],
    );
    for (const { name } of [...rows, { name: owner }])
      await onServer(`DROP ROLE ${name}`);
  });
  const database = await newDatabase();
  await onServer(`ALTER DATABASE ${database.name} OWNER TO ${owner}`);

  const host = new URL(database.url).host || 'localhost';
  const settings = {
    DATABASE_URL: `postgres://${owner}:${password}@${host}/${database.name}`,
    MEDIA_DIR: join(await newFolder(), 'media'),
  };
  return { database, settings };
}

async function everyRow(database) {
  const rows = {};
  for (const { tablename } of await database.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    rows[tablename] = await database.sql(
      `SELECT t::text FROM ${tablename} t ORDER BY 1`,
    );
  }
  return rows;
}

test('a backup by the documented steps restores whole under another owner, and phones notice', async () => {
  const [original, restored] = [
    await newInstallation(),
    await newInstallation(),
  ];
  const folder = await newFolder();

  const before = await newServer(original.settings);
  const [cook, stranger] = [await signUp(before.url), await signUp(before.url)];
  const photo = await uploadPhoto(cook);
  const { body: photoBytes } = await cook.get(photo.url).expect(200);
  const { body: category } = await cook
    .put(`/categories/${randomUUID()}`)
    .send({ name: 'Soups' });
  const recipe = await cook.saveRecipe({
    photoUrl: photo.url,
    categoryIds: [category.id],
  });
  const atBackup = await pull(cook);

  await runShell(documentedSteps('Back up'), folder, original.settings);
  const backedUp = await everyRow(original.database);
  await cook.saveRecipe({ title: 'After the backup' });
  const afterBackup = await pull(cook);
  await before.stop();

  await runShell(documentedSteps('Restore'), folder, restored.settings);
  expect(await everyRow(restored.database)).toEqual(backedUp);

  const after = await newServer(restored.settings);
  const phone = apiClient(after.url, cook.accessToken);
  await phone.get(`/recipes/${recipe.id}`).expect(200, recipe);
  await phone.get(photo.url).expect(200, photoBytes);
  await apiClient(after.url, stranger.accessToken)
    .get(`/recipes/${recipe.id}`)
    .expect(404);
  expect(await pull(phone, { cursor: atBackup.cursor })).toMatchObject({
    restarted: false,
    recipes: [],
  });

  // Another phone's writes carry the counter past the lost ones, which must not hide the restore.
  for (const name of ['Stews', 'Broths', 'Soups']) {
    await phone.put(`/categories/${category.id}`).send({ name }).expect(200);
    await pull(phone);
    expect(await pull(phone, { cursor: afterBackup.cursor })).toMatchObject({
      restarted: true,
      recipes: [recipe],
    });
  }
});
