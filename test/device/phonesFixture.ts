import { setTimeout as pause } from 'node:timers/promises';
import {
  startTestServer,
  type TestServer,
} from '../../server/test/test-server';
import { newCook, TestPhone } from './TestPhone';

/** Gives a test file the real server, and phones that are put away after each test. */
export function phonesFixture<
  Server extends Pick<TestServer, 'url' | 'close'> = TestServer,
>(start = startTestServer as unknown as () => Promise<Server>) {
  const phones: TestPhone[] = [];
  const fixture = {
    server: undefined as unknown as Server,

    async signedOutPhone() {
      const phone = await TestPhone.start(fixture.server);
      phones.push(phone);
      return phone;
    },

    /** A new cook's phone. */
    async phone(cook = newCook()) {
      const phone = await fixture.signedOutPhone();
      await phone.session.signUp(cook);
      await phone.sync();
      return phone;
    },

    async anotherPhone(cook: ReturnType<typeof newCook>) {
      const phone = await fixture.signedOutPhone();
      await phone.session.signIn(cook);
      await phone.sync();
      return phone;
    },

    /** One cook's two phones, which both have the recipe `id`. */
    async twoPhones(fields?: Parameters<TestPhone['add']>[0]) {
      const cook = newCook();
      const a = await fixture.phone(cook);
      const id = await a.add(fields);
      await a.sync();
      return { a, b: await fixture.anotherPhone(cook), id, cook };
    },
  };

  beforeAll(async () => void (fixture.server = await start()));
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
  afterAll(() => fixture.server.close());
  return fixture;
}

/** Syncs the phones one after the other. */
export async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}

export async function until(condition: () => unknown) {
  while (!(await condition())) await pause(10, null, { ref: false });
}
