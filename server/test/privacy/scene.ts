import { randomUUID } from 'node:crypto';
import { dinner, WEEK } from '../../../test/menuFixtures';
import type { Cook } from '../cooks';
import { uploadPhoto } from '../pictures';
import type { TestServer } from '../test-server';

export const NOBODY = [];
export const OWNER = ['owner'];
export const FRIENDS = [...OWNER, 'friend'];
export const SIGNED_IN = [...FRIENDS, 'requester', 'ex_friend', 'stranger'];
export const ANYONE = [...SIGNED_IN, 'signed_out'];

/** In every text that is the owner's alone. */
export const SECRET = 'Saffron';
/** In every text that is for friends too. */
export const SHARED = 'Sorrel';

/** An owner with a row in every table, and a cook in each relation to them, named for it. */
export async function setScene(server: TestServer) {
  const [owner, friend, requester, exFriend, stranger] = await Promise.all(
    SIGNED_IN.map(server.signUp),
  );
  const things = await fillAccount(owner);

  const request = await ask(requester, owner);
  const friendship = await befriend(friend, owner);
  const ended = await befriend(exFriend, owner);
  await befriend(stranger, friend);

  const ownersComment = await react(owner, things.shared, SHARED);
  const friendsComment = await react(friend, things.shared, SHARED);
  const hiddenComment = await react(owner, things.hidden, SECRET);
  await react(exFriend, things.shared, 'Goodbye');
  await owner.delete(`/friendships/${ended}`).expect(204);
  await owner.get('/sync').expect(200);
  await server.mailer.next(owner.email);
  await (await server.signUp('departed')).delete('/me').expect(204);

  return {
    cooks: { owner, friend, requester, ex_friend: exFriend, stranger },
    ids: {
      ...things,
      owner: owner.id,
      friend: friend.id,
      stranger: stranger.id,
      unused: randomUUID(),
      request,
      friendship,
      ownersComment,
      friendsComment,
      hiddenComment,
    },
  };
}

/** Puts the scene's ids in place of their `<names>`. */
export const withIds = (text: string, ids: Record<string, string>) =>
  text.replace(/<(\w+)>/g, (_, name) => ids[name]);

const ask = async (asker: Cook, { username }: Cook) =>
  (await asker.post('/friendships').send({ username }).expect(201)).body.id;

const befriend = (a: Cook, b: Cook) => ask(a, b).then(() => ask(b, a));

/** Rates, favorites and comments. Resolves to the comment's id. */
export async function react(cook: Cook, recipeId: string, text: string) {
  const path = `/recipes/${recipeId}`;
  await cook.put(`${path}/rating`).send({ stars: 4 }).expect(200);
  await cook.put(`${path}/favorite`).expect(200);
  return (await cook.post(`${path}/comments`).send({ text }).expect(201)).body
    .id;
}

async function fillAccount(owner: Cook) {
  const [category, menu, item] = [randomUUID(), randomUUID(), randomUUID()];
  const [avatar, sharedPhoto, hiddenPhoto, scan, lostPhoto, loosePhoto] =
    await Promise.all(
      Array.from({ length: 6 }, async () => (await uploadPhoto(owner)).id),
    );

  await owner.post('/auth/forgot').send({ email: owner.email }).expect(204);
  await owner
    .patch('/me')
    .send({ avatarUrl: `/media/${avatar}`, avoidFoods: [SECRET] })
    .expect(200);
  // The second merges into the first, which leaves an alias.
  for (const id of [category, randomUUID()]) {
    await owner.put(`/categories/${id}`).send({ name: SECRET }).expect(200);
  }
  await owner
    .put(`/menus/${menu}`)
    .send({
      ...WEEK,
      title: SECRET,
      items: [dinner(1, SECRET)],
      shoppingItems: [{ id: item, name: SECRET }],
    })
    .expect(200);

  const recipeOf = (word: string, photo: string) => ({
    title: word,
    tips: word,
    ingredients: [{ name: word }],
    steps: [{ text: word }],
    photoUrl: `/media/${photo}`,
    categoryIds: [category],
    writeId: randomUUID(),
  });
  const { id: hidden } = await owner.saveRecipe(recipeOf(SECRET, hiddenPhoto));
  const { id: shared } = await owner.saveRecipe({ visibility: 'public' });
  // Two edits of one version, of which the first is kept as lost.
  const edit = {
    id: shared,
    baseRevision: 1,
    sourceImageUrl: `/media/${scan}`,
  };
  await owner.saveRecipe({ ...edit, ...recipeOf(SECRET, lostPhoto) });
  const { lostVersions } = await owner.saveRecipe({
    ...edit,
    ...recipeOf(SHARED, sharedPhoto),
  });

  const photos = {
    avatar,
    sharedPhoto,
    hiddenPhoto,
    scan,
    lostPhoto,
    loosePhoto,
  };
  return {
    ...photos,
    category,
    menu,
    item,
    hidden,
    shared,
    lostVersion: lostVersions[0].id,
  };
}
