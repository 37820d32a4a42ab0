import { S3MediaStore } from '../../server/src/media/s3-media-store';
import { apiClient } from '../../server/test/cooks';
import { behavesAsMediaStore } from '../../server/test/media-store-contract';
import { isUpright, uploadPhoto } from '../../server/test/pictures';
import { startSeaweedFs } from '../../server/test/seaweedfs';
import { startTestServer } from '../../server/test/test-server';

let seaweed;
beforeAll(async () => {
  seaweed = await startSeaweedFs();
});
afterAll(() => seaweed?.stop());

const newStore = (changes = {}) =>
  new S3MediaStore({ ...seaweed.options, ...changes });

describe('photos in SeaweedFS', () => {
  behavesAsMediaStore(newStore);

  it('fails on a wrong key, rather than calling the photo missing', async () => {
    const store = newStore({ secretAccessKey: 'wrong' });

    await expect(store.read('pie.jpg')).rejects.toThrow(/signature/i);
    await expect(store.remove(['pie.jpg'])).rejects.toThrow(/signature/i);
  });
});

describe('two instances on one bucket', () => {
  let first, second;
  beforeAll(async () => {
    first = await startTestServer({ mediaStore: newStore() });
    second = await startTestServer({
      mediaStore: newStore(),
      database: first.database,
    });
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  it("serve and delete each other's photos", async () => {
    const cook = await first.signUp();
    const elsewhere = apiClient(second.url, cook.accessToken);
    const photo = await uploadPhoto(cook);
    expect(await seaweed.keysStartingWith(photo.id)).toHaveLength(2);

    const { body } = await elsewhere.get(photo.url).expect(200);
    expect(await isUpright(body)).toBe(true);

    await elsewhere.delete('/me').expect(204);
    expect(await seaweed.keysStartingWith(photo.id)).toEqual([]);
  });
});
