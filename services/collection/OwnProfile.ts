import {
  profileUpdateSchema,
  type Profile,
  type ProfileUpdate,
} from '../../shared/schemas/profile';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import type { WriteQueue } from '../queue/WriteQueue';
import type { Mirror } from '../store/Mirror';
import { validated } from '../validated';
import { Watched } from '../Watched';
import { profileChanges } from './profileChanges';

export class OwnProfile {
  readonly current: Watched<Profile>;

  constructor(
    private readonly mirror: Mirror,
    private readonly queue: WriteQueue,
    private readonly api: ApiClient,
  ) {
    this.current = new Watched(this.withWrites());
  }

  /** Works offline, but for the username: only the server knows whether one is free. */
  async update(input: ProfileUpdate) {
    const update = profileChanges(
      this.current.get(),
      validated(profileUpdateSchema, input),
    );
    const { username } = update;
    // It is queued all the same, or a pull that is under way would bring the old one back.
    if (username !== undefined) await this.api.patch(paths.me, { username });
    if (Object.keys(update).length > 0) {
      await this.queue.add({ kind: 'updateProfile', update });
    }
  }

  reread() {
    const profile = this.withWrites();
    const changes = profileChanges(this.current.get(), profile);
    if (Object.keys(changes).length > 0) this.current.set(profile);
  }

  private withWrites() {
    return this.queue
      .writes()
      .filter(write => write.kind === 'updateProfile')
      .reduce<Profile>(
        (profile, { update }) => ({ ...profile, ...update }),
        this.mirror.state.profile,
      );
  }
}
