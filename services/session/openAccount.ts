import type { Profile } from '../../shared/schemas/profile';
import type { ApiClient } from '../api/ApiClient';
import { Categories } from '../collection/Categories';
import { Menus } from '../collection/Menus';
import { OwnProfile } from '../collection/OwnProfile';
import { Recipes } from '../collection/Recipes';
import { RecipeView } from '../collection/RecipeView';
import type { Device } from '../device/Device';
import { PhotoCache } from '../photos/PhotoCache';
import { PhotoFiles } from '../photos/PhotoFiles';
import { photosNamedIn } from '../photos/photoNames';
import { Photos } from '../photos/Photos';
import { WriteQueue } from '../queue/WriteQueue';
import { Mirror } from '../store/Mirror';
import { Records } from '../store/Records';
import { Shelves } from '../store/Shelves';
import type { Topic } from '../store/topics';
import { Clock } from '../sync/Clock';
import { Exchange } from '../sync/Exchange';
import { Puller } from '../sync/Puller';
import { Pusher } from '../sync/Pusher';
import { Sync } from '../sync/Sync';
import { Watched } from '../Watched';

export type DataDevice = Pick<
  Device,
  'apiUrl' | 'keychain' | 'storage' | 'files' | 'network'
>;

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Names both the account's key-value store and its folder. */
const homeOf = (accountId: string) => `account-${accountId}`;

/** Puts together everything that belongs to one signed-in cook. No part is shared with another account. */
export async function openAccount(
  device: DataDevice,
  api: ApiClient,
  signedInAs: Profile,
  phoneTime: () => number,
) {
  const { id } = signedInAs;
  const lastChange = new Watched<Topic>('profile');
  const announce = (topic: Topic) => lastChange.set(topic);

  const records = await Records.open(device.storage.open(homeOf(id)));
  const [mirror, queue] = await Promise.all([
    Mirror.open(records, announce, signedInAs),
    WriteQueue.open(records, announce),
  ]);
  const shelves = new Shelves(records, announce);
  const clock = new Clock(mirror, phoneTime);

  const profile = new OwnProfile(mirror, queue, api);
  lastChange.subscribe(topic => topic === 'profile' && profile.reread());

  const files = new PhotoFiles(device.files, `${homeOf(id)}/photos`, records);
  const photos = new Photos(files, api);
  const photoCache = new PhotoCache(files, api, mirror, async () => [
    ...photos.recent,
    ...photosNamedIn(await shelves.everything()),
    ...photosNamedIn(queue.writes()),
  ]);

  const exchange = new Exchange(
    queue,
    new Pusher(queue, api, photos),
    new Puller(mirror, queue, api, clock),
  );
  const sync = new Sync(async signal => {
    await exchange.run(signal);
    void photoCache.catchUp();
  });
  queue.entries.subscribe(() => {
    if (queue.waiting().length > 0) sync.ifConnected();
  });
  const stopWatching = device.network.watch(connected =>
    sync.setConnected(connected),
  );

  return {
    id,
    /** For files that must go when the cook signs out. */
    folder: homeOf(id),
    api,
    recipes: new Recipes(new RecipeView(mirror, queue), queue, clock),
    categories: new Categories(mirror, queue),
    menus: new Menus(mirror, queue),
    profile,
    photos,
    photoCache,
    shelves,
    clock,
    queue,
    sync,
    onChange: lastChange.subscribe,
    /** Whether the collection has ever been pulled whole. */
    isLoaded: () => mirror.state.loaded,
    close() {
      stopWatching();
      sync.stop();
      return records.close();
    },
  };
}

export async function wipeAccount(device: DataDevice, accountId: string) {
  await device.storage.open(homeOf(accountId)).clear();
  await device.files.remove(homeOf(accountId));
}
