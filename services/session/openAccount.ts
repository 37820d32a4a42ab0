import type { Profile } from '../../shared/schemas/profile';
import { AiJobs } from '../ai/AiJobs';
import { captureRunners } from '../ai/captureRunners';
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
import { openPlanning } from '../planning/openPlanning';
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

const placesOf = (accountId: string) => ({
  folder: `account-${accountId}`,
  mirrorStore: `mirror-${accountId}`,
  // Apart from the mirror, because adding or removing a key costs more in a large store.
  localStore: `local-${accountId}`,
});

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

  const { folder, mirrorStore, localStore } = placesOf(id);
  const [mirrored, local] = await Promise.all([
    Records.open(device.storage.open(mirrorStore)),
    Records.open(device.storage.open(localStore)),
  ]);
  const [mirror, queue] = await Promise.all([
    Mirror.open(mirrored, announce, signedInAs),
    WriteQueue.open(local, announce),
  ]);
  const shelves = new Shelves(local, announce);
  const clock = new Clock(mirror, phoneTime);

  const recipes = new Recipes(new RecipeView(mirror, queue), queue, clock);
  const menus = new Menus(mirror, queue);
  const profile = new OwnProfile(mirror, queue, api);
  lastChange.subscribe(topic => topic === 'profile' && profile.reread());

  const files = new PhotoFiles(device.files, `${folder}/photos`, local);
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
    announce('queue');
    if (queue.waiting().length > 0) sync.ifConnected();
  });

  const [aiJobs, { menuBook, planner }] = await Promise.all([
    AiJobs.open(
      shelves.open('aiJobs'),
      sync,
      captureRunners({ api, photos, recipes, shelves }),
    ),
    openPlanning({ api, menus, shelves, clock, sync, announce }),
  ]);
  const stopWatching = device.network.watch(connected =>
    sync.setConnected(connected),
  );

  return {
    id,
    /** For files that must go when the cook signs out. */
    folder,
    api,
    recipes,
    categories: new Categories(mirror, queue),
    menus,
    menuBook,
    planner,
    aiJobs,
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
    async close() {
      stopWatching();
      sync.stop();
      await Promise.all([mirrored.close(), local.close()]);
    },
  };
}

export async function wipeAccount(device: DataDevice, accountId: string) {
  const { folder, mirrorStore, localStore } = placesOf(accountId);
  await device.storage.open(mirrorStore).clear();
  await device.storage.open(localStore).clear();
  await device.files.remove(folder);
}
