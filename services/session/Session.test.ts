import { setImmediate as nextTurn } from 'node:timers/promises';
import { serverSays } from '../../test/device/FaultyNetwork';
import {
  phonesFixture,
  syncInTurn,
  until,
} from '../../test/device/phonesFixture';
import { newCook, type TestPhone } from '../../test/device/TestPhone';
import { paths } from '../api/paths';

const fixture = phonesFixture();

async function expireAccessToken(phone: TestPhone) {
  const entry = JSON.parse(phone.device.secret);
  phone.device.secret = JSON.stringify({ ...entry, accessToken: 'expired' });
  await phone.restart();
}

/** Ends the sign-ins of the cook's other phones. */
async function changePassword(phone: TestPhone, cook) {
  const newPassword = 'a brand new password';
  await phone.account.api.post(paths.changePassword, {
    currentPassword: cook.password,
    newPassword,
  });
  return newPassword;
}

async function phoneFullOfData() {
  const phones = await fixture.twoPhones();
  await phones.a.add({ title: 'Unsent', photoUrl: await phones.a.takePhoto() });
  await phones.a.account.shelves.open('drafts').put('one', { title: 'Draft' });
  return phones;
}

test('signing in names a wrong password, a taken address and being offline', async () => {
  const cook = newCook();
  await fixture.phone(cook);
  const { session, network } = await fixture.signedOutPhone();

  await expect(
    session.signIn({ ...cook, password: 'not it at all' }),
  ).rejects.toMatchObject({ code: 'wrong_credentials' });
  await expect(session.signUp(cook)).rejects.toMatchObject({
    code: 'email_taken',
  });
  network.treat('', 'dropRequest');
  await expect(session.signIn(cook)).rejects.toThrow('offline');
  expect(session.state.get()).toEqual({ account: null, ending: null });
});

describe('an expired access token', () => {
  test('is refreshed once for all the requests that meet it', async () => {
    const phone = await fixture.phone();
    await expireAccessToken(phone);
    const { api, id } = phone.account;
    const replies = await Promise.all([1, 2, 3].map(() => api.get(paths.sync)));
    expect(replies).toMatchObject(Array(3).fill({ profile: { id } }));
    expect(phone.network.count('POST /auth/refresh')).toBe(1);
  });

  test.each([
    ['a lost reply', 'dropReply'],
    ['a lost request', 'dropRequest'],
    ['a 500', serverSays(500, 'internal')],
    ['a 503', serverSays(503, 'unavailable')],
    ['a proxy’s 401', { status: 401, body: 'Sign in to the Wi-Fi' }],
  ])('signs nobody out when the refresh meets %s', async (_name, fate) => {
    const { a, b } = await fixture.twoPhones();
    await a.add({ title: 'Queued' });
    await expireAccessToken(a);
    a.network.treat('POST /auth/refresh', fate, 1);
    await a.sync();
    expect(a.unsent).toHaveLength(1);

    await a.restart();
    await syncInTurn(a, b);
    expect(await b.titles()).toContain('Queued');
  });
});

test('a forced sign-out keeps unsent writes, for that account alone', async () => {
  const { a, b, cook } = await phoneFullOfData();
  await a.account.categories.save({ name: 'Family secrets' });
  const password = await changePassword(b, cook);
  await a.sync();
  expect(a.session.state.get()).toEqual({ account: null, ending: 'forcedOut' });
  await a.restart();
  expect(a.account).toBeNull();

  await a.session.signUp(newCook());
  expect(await a.account.categories.all()).toEqual([]);
  expect(await a.account.shelves.everything()).toEqual([]);
  await a.sync();
  expect(await a.titles()).toEqual([]);
  await a.session.signOut();

  await a.session.signIn({ ...cook, password });
  await syncInTurn(a, b);
  expect(await b.titles()).toContain('Unsent');
});

describe('a chosen sign-out', () => {
  test('wipes the phone, and ends the sign-in on the server', async () => {
    const { a } = await phoneFullOfData();
    const { accessToken } = JSON.parse(a.device.secret);
    await a.session.signOut();
    expect(a.device.contents()).toBe('');

    const ask = () =>
      fixture.server.signedOut
        .get(paths.sync)
        .auth(accessToken, { type: 'bearer' });
    await until(async () => (await ask()).status === 401);
  });

  test('doesn’t wait for a connection that hangs, and nothing is stored after it', async () => {
    const { a } = await phoneFullOfData();
    const { shelves, sync } = a.account;
    a.network.treat('', 'hang');
    const syncing = sync.now();
    await a.session.signOut();
    await syncing;
    await expect(shelves.open('drafts').put('late', {})).rejects.toThrow();
    expect(a.device.contents()).toBe('');
  });

  test('wipes a phone whose keychain takes no more', async () => {
    const { a } = await phoneFullOfData();
    a.device.keychain.write = () => Promise.reject(new Error('Full'));
    await a.session.signOut();
    expect(a.device.contents()).toBe('');
  });

  test('is finished at the next start if the app dies during it', async () => {
    const { a } = await phoneFullOfData();
    a.device.writesLeft = 1;
    await expect(a.session.signOut()).rejects.toThrow();
    await a.restart();
    expect(a.account).toBeNull();
    expect(a.device.contents()).toBe('');
  });
});

describe('deleting the account', () => {
  test('wipes the phone', async () => {
    const { a } = await phoneFullOfData();
    await a.session.deleteAccount(a.account);
    expect(a.session.state.get()).toEqual({
      account: null,
      ending: null,
    });
    expect(a.device.contents()).toBe('');
  });

  test('wipes it at the next sync if the reply was lost', async () => {
    const { a } = await phoneFullOfData();
    await expireAccessToken(a);
    let deletes = 0;
    a.network.fateOf = request =>
      request.startsWith('DELETE') && ++deletes === 2 ? 'dropReply' : 'deliver';
    await expect(a.session.deleteAccount(a.account)).rejects.toThrow('offline');

    await a.restart();
    await a.sync();
    expect(a.device.contents()).toBe('');
  });

  test('wipes nothing if the request never arrived, even on a later forced sign-out', async () => {
    const { a, b, cook } = await phoneFullOfData();
    a.network.treat('DELETE', 'dropRequest');
    await expect(a.session.deleteAccount(a.account)).rejects.toThrow('offline');

    await changePassword(b, cook);
    await a.sync();
    expect(a.account).toBeNull();
    expect(a.device.contents()).toContain('Unsent');
  });

  test('wipes the cook’s other phones at their next sync', async () => {
    const { a, b } = await phoneFullOfData();
    await b.session.deleteAccount(b.account);
    await a.sync();
    expect(a.device.contents()).toBe('');
    expect(a.session.state.get()).toEqual({ account: null, ending: 'deleted' });
  });

  test('tells a phone that was forced out, once it reconnects', async () => {
    const { a, b, cook } = await phoneFullOfData();
    await changePassword(b, cook);
    await a.sync();
    await b.session.deleteAccount(b.account);

    a.device.connected.set(true);
    await until(() => a.session.state.get().ending === 'deleted');
    expect(a.device.contents()).toBe('');
  });

  test('wipes a phone that had been forced out, and spares the cook who uses it now', async () => {
    const { a, b, cook } = await phoneFullOfData();
    const { id } = a.account;
    await changePassword(b, cook);
    await a.sync();
    await a.session.signUp(newCook());
    await a.add({ title: 'The next cook’s' });
    await b.session.deleteAccount(b.account);

    await a.restart();
    a.device.connected.set(true);
    await until(() => !a.device.contents().includes(id));
    expect(a.device.contents()).not.toContain('Unsent');
    await a.restart();
    expect(await a.titles()).toEqual(['The next cook’s']);
  });

  test.each([
    [
      'the answer is lost',
      a => a.network.treat('POST /auth/deleted', 'dropReply', 1),
    ],
    ['the app dies during the wipe', a => (a.device.writesLeft = 1)],
  ])('wipes another phone later if %s', async (_name, fault) => {
    const { a, b } = await phoneFullOfData();
    await b.session.deleteAccount(b.account);
    fault(a);
    await a.sync();
    expect(a.account).toBeNull();
    expect(a.device.contents()).toContain('Unsent');

    await a.restart();
    a.device.connected.set(true);
    await until(() => a.device.contents() === '');
  });
});

describe('what ends late', () => {
  /** Holds the first call of a device's method until `release`. */
  function holdUp(part, method) {
    const real = part[method];
    const held = { calls: 0, release: null };
    const released = new Promise(resolve => (held.release = resolve));
    part[method] = async (...args) => {
      if (++held.calls === 1) await released;
      return real(...args);
    };
    return held;
  }

  test('of two sign-ins at once, only one stays open', async () => {
    const phone = await fixture.signedOutPhone();
    const opened = [];
    phone.session.state.subscribe(({ account }) => opened.push(account));
    const keychain = holdUp(phone.device.keychain, 'write');
    const first = phone.session.signUp(newCook());
    await until(() => keychain.calls > 0);
    const cook = newCook();
    const second = phone.session.signUp(cook);
    await until(() => fixture.anotherPhone(cook).catch(() => false));
    keychain.release();
    await Promise.all([first, second]);

    await expect(opened[0].api.get(paths.me)).rejects.toThrow('Cancelled');
    await phone.restart();
    expect(phone.account.id).toBe(opened[1].id);
  });

  test('new tokens don’t outlast a sign-out', async () => {
    const phone = await fixture.phone();
    await expireAccessToken(phone);
    const keychain = holdUp(phone.device.keychain, 'write');
    const syncing = phone.sync();
    await until(() => keychain.calls > 0);
    const signingOut = phone.session.signOut();
    await nextTurn();
    keychain.release();
    await Promise.all([syncing, signingOut]);
    expect(phone.device.contents()).toBe('');
  });

  test('a photo doesn’t outlast a sign-out', async () => {
    const phone = await fixture.phone();
    const disk = holdUp(phone.device.files, 'keep');
    const taking = phone.takePhoto();
    await until(() => disk.calls > 0);
    await phone.session.signOut();
    disk.release();
    await Promise.allSettled([taking]);
    expect(phone.device.contents()).toBe('');
  });

  test('a chosen sign-out wipes, though a forced one has just begun', async () => {
    const { a, b, cook } = await phoneFullOfData();
    await changePassword(b, cook);
    const keychain = holdUp(a.device.keychain, 'clear');
    const syncing = a.sync();
    await until(() => keychain.calls > 0);
    const signingOut = a.session.signOut();
    keychain.release();
    await Promise.all([syncing, signingOut]);
    expect(a.device.contents()).toBe('');
  });
});

test('a keychain that outlived the store, as on a reinstall, fetches everything again', async () => {
  const { a } = await fixture.twoPhones({ title: 'On the server' });
  a.device.stores.clear();
  await a.restart();
  expect(a.account.isLoaded()).toBe(false);
  await a.sync();
  expect(await a.titles()).toEqual(['On the server']);
});
