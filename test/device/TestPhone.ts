import { randomUUID } from 'node:crypto';
import { picture } from '../../server/test/pictures';
import type { RecipeEdit } from '../../services/collection/saveOf';
import { Session } from '../../services/session/Session';
import { draftSchema, type Draft } from '../../shared/schemas/recipe';
import { FaultyNetwork } from './FaultyNetwork';
import { MemoryDevice } from './MemoryDevice';

type Fields = Partial<Draft & Pick<RecipeEdit, 'visibility' | 'categoryIds'>>;

const BLANK = { title: 'Leek soup', servings: 4, ingredients: [], steps: [] };

export const newCook = () => ({
  email: `${randomUUID()}@example.org`,
  password: 'a long enough password',
  displayName: 'Test Cook',
});

/** The app's real data layer, on a phone in memory with a network and a clock that can go wrong. */
export class TestPhone {
  clockSkewMs = 0;
  session!: Session;

  private constructor(
    readonly device: MemoryDevice,
    readonly network: FaultyNetwork,
  ) {}

  static async start(server: { url: string }) {
    const network = new FaultyNetwork(server);
    const phone = new TestPhone(
      new MemoryDevice(await network.start()),
      network,
    );
    await phone.launch();
    return phone;
  }

  get account() {
    return this.session.state.get().account!;
  }

  get unsent() {
    return this.account.queue.entries.get();
  }

  /** Kills the app, leaving it no chance to store anything, and opens it again. */
  async restart() {
    this.device.writesLeft = 0;
    await this.session.close();
    this.device.writesLeft = Infinity;
    await this.launch();
  }

  /** Resolves to how it went. */
  async sync() {
    const { sync } = this.account;
    await sync.now();
    return sync.state.get();
  }

  /** Saves a recipe with these fields changed, as the Editor would. */
  async edit(id: string, { visibility, categoryIds, ...fields }: Fields) {
    const { recipes } = this.account;
    const base = await recipes.one(id);
    const draft = draftSchema.parse({ ...BLANK, ...base, ...fields });
    await recipes.save({ id, draft, base, visibility, categoryIds });
    return id;
  }

  add(fields: Fields = {}) {
    return this.edit(randomUUID(), fields);
  }

  recipe(id: string) {
    return this.account.recipes.one(id);
  }

  async titles() {
    return (await this.account.recipes.all()).map(({ title }) => title).sort();
  }

  async takePhoto() {
    const bytes = await picture().jpeg().toBuffer();
    const uri = `data:image/jpeg;base64,${bytes.toString('base64')}`;
    return this.account.photos.keep(uri);
  }

  async close() {
    await this.session.close();
    this.network.close();
  }

  private launch() {
    this.session = new Session(
      this.device,
      () => Date.now() + this.clockSkewMs,
    );
    return this.session.start();
  }
}
