import { serverSays } from '../../test/device/FaultyNetwork';
import { phonesFixture, until } from '../../test/device/phonesFixture';
import { paths } from '../api/paths';

const DISH = {
  title: 'Omelette',
  servings: 2,
  ingredients: ['4 eggs'],
  steps: ['Fry.'],
};
const NOTE = { ...DISH, servings: '2' };

const fixture = phonesFixture();
let phone, model;
beforeEach(async () => {
  phone = await fixture.phone();
  phone.device.connected.set(true);
  model = fixture.server.model;
  model.reset();
});

const job = () => phone.account.aiJobs.all.get()[0];
const start = (kind, input) =>
  phone.account.aiJobs.start({ id: 'job', kind, input });
const startFridge = () =>
  start('fridge', { ingredients: ['egg'], servings: 2 });
async function settled() {
  await until(() => job().state !== 'pending');
  return job();
}

test('a job waits for a connection, then runs once', async () => {
  await phone.sync();
  phone.device.connected.set(false);
  model.script({ answer: DISH });
  await startFridge();
  phone.device.connected.set(true);

  expect((await settled()).result.draft.title).toBe('Omelette');
  expect(phone.network.count('POST /ai')).toBe(1);
});

test('a job runs again after the app was killed, and its result is kept', async () => {
  model.script({ hang: true }, { answer: DISH });
  await startFridge();
  await until(() => model.requests.length);
  await phone.restart();
  await settled();

  await until(
    async () => (await phone.account.shelves.open('aiJobs').get('job')).result,
  );
  await phone.restart();
  expect(job().result.draft.title).toBe('Omelette');
  expect(model.requests).toHaveLength(2);
});

test('a job whose connection is always cut fails in the end', async () => {
  phone.network.treat('POST /ai', 'dropRequest');
  await startFridge();
  expect(await settled()).toMatchObject({
    state: 'failed',
    errorCode: 'offline',
  });
  expect(phone.network.count('POST /ai')).toBe(4);
});

test('a lost call shows the phone as offline, though no change of network was reported', async () => {
  phone.device.connected.set(false);
  await phone.account.sync.now();
  phone.network.fateOf = () => 'dropRequest';
  await startFridge();

  await until(() => !phone.account.sync.state.get().online);
  expect(job().state).toBe('pending');
  expect(phone.network.count('POST /ai')).toBe(1);
});

describe('while a job is being stored', () => {
  const stall = () => phone.device.stall(`local-${phone.account.id}`);
  const stored = () => phone.account.shelves.open('aiJobs').all();

  test('it can be cancelled', async () => {
    model.script({ hang: true });
    await Promise.all([startFridge(), phone.account.aiJobs.remove('job')]);
    expect([job(), await stored()]).toEqual([undefined, []]);
  });

  test('the job that it replaces can’t take its place', async () => {
    let refuse;
    phone.network.fateOf = request =>
      request.startsWith('POST /ai')
        ? new Promise(resolve => (refuse ??= resolve))
        : 'deliver';
    await startFridge();
    await until(() => refuse);

    const release = stall();
    const replacing = start('suggest', null);
    refuse(serverSays(502, 'bad_answer'));
    await phone.account.api.get(paths.me);
    release();
    await replacing;
    expect(await stored()).toMatchObject([
      { kind: 'suggest', state: 'pending' },
    ]);
  });
});

test('a job that the server refused is not sent again', async () => {
  model.script({ fail: 'no_model' });
  await startFridge();
  expect((await settled()).error).toBe('This server has no AI model set up');
  await phone.sync();
  expect(phone.network.count('POST /ai')).toBe(1);
});

test('a scan whose reply was lost does not upload its photo twice', async () => {
  const photo = await phone.takePhoto();
  model.script({ answer: NOTE, repeat: true });
  phone.network.treat('POST /ai', 'dropReply', 1);
  await start('scan', { photo });

  expect((await settled()).result.draft).toMatchObject({
    title: 'Omelette',
    sourceImageUrl: photo,
  });
  expect(phone.network.count('POST /media')).toBe(1);
});

test('a scan that the model cannot see says why, and keeps the photo', async () => {
  const photo = await phone.takePhoto();
  model.script({ fail: 'model_cannot_see' });
  await start('scan', { photo });

  expect((await settled()).result).toMatchObject({
    draft: { title: '', ingredients: [], sourceImageUrl: photo },
    notice:
      "Couldn't read this note, please type it in. This server's model can't read photos.",
  });
});

test('a scan that a busy model never got to can be tried again', async () => {
  phone.network.treat('POST /ai', serverSays(503, 'model_busy'));
  await start('scan', { photo: await phone.takePhoto() });
  expect(await settled()).toMatchObject({
    state: 'failed',
    errorCode: 'model_busy',
  });
});

test('a pile of scans is read one at a time, past one that was cancelled', async () => {
  const { aiJobs } = phone.account;
  model.script({ hang: true }, { answer: NOTE });
  for (const id of ['a', 'b', 'c']) {
    await aiJobs.start({
      id,
      kind: 'scan',
      input: { photo: await phone.takePhoto() },
    });
  }
  await until(() => model.requests.length);
  expect(aiJobs.all.get()[2].progress.stage).toBe('queued');

  await aiJobs.remove('b');
  await aiJobs.remove('a');
  expect(await settled()).toMatchObject({ id: 'c', state: 'done' });
  expect(phone.network.count('POST /media')).toBe(2);
});
