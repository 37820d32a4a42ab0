import { MemoryDevice } from '../../test/device/MemoryDevice';
import { sampleRecipe } from '../../test/device/sampleRecipe';
import { RecipeMirror } from './RecipeMirror';
import { Records } from './Records';

const open = async (device: MemoryDevice) =>
  RecipeMirror.open(await Records.open(device.storage.open('mirror')));

async function deviceWith(count: number) {
  const device = new MemoryDevice('');
  const recipes = Array.from({ length: count }, (_, index) =>
    sampleRecipe(`Recipe ${index}`, ['leeks'], {
      createdAt: new Date(index * 1000).toISOString(),
    }),
  );
  await (await open(device)).update(recipes, []);
  device.recordsRead = device.bytesWritten = 0;
  return { device, recipes };
}

test('a start reads, and a change stores, the same amount at any size', async () => {
  const costs = [];
  for (const count of [50, 2000]) {
    const { device, recipes } = await deviceWith(count);
    const mirror = await open(device);
    const { recordsRead } = device;
    expect(mirror.readSoFar()[0].title).toBe(`Recipe ${count - 1}`);

    await mirror.update([{ ...recipes[0], title: 'Changed' }], []);
    expect(await mirror.all()).toHaveLength(count);
    costs.push({ recordsRead, bytesWritten: device.bytesWritten });
  }
  expect(costs[1]).toEqual(costs[0]);
});

test('a recipe that comes back with another date is listed once', async () => {
  const { device, recipes } = await deviceWith(1);
  const redated = {
    ...recipes[0],
    title: 'Redated',
    createdAt: '2030-01-01T00:00:00.000Z',
  };
  await (await open(device)).update([redated], []);
  expect(await (await open(device)).all()).toMatchObject([
    { title: 'Redated' },
  ]);
});

test('a store of a newer format is refused and left untouched', async () => {
  const { device } = await deviceWith(1);
  device.stores.get('mirror').set('format', '2');
  const before = device.contents();
  await expect(open(device)).rejects.toThrow('Update the app');
  expect(device.contents()).toBe(before);
});
