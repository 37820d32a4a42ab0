import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../../shared/schemas/media';
import { startSite } from '../../test/loopback-site';
import { isUpright, picture, uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
  cook = await server.signUp();
});
afterAll(() => server.close());

const send = bytes => cook.post('/media').attach('file', bytes, 'photo.jpg');

async function stored(bytes, size = 'full') {
  const { url } = await uploadPhoto(cook, await bytes);
  const { body } = await cook
    .get(url)
    .query({ size })
    .expect('Content-Type', 'image/jpeg')
    .expect('Cache-Control', 'no-store');
  return { bytes: body, ...(await sharp(body).metadata()) };
}

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'a %s is stored as a JPEG, whatever its name says',
  async format => {
    const photo = await stored(picture().toFormat(format).toBuffer());
    expect(photo).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
  },
);

test('a large photo shrinks to 2000 px, and its thumbnail to 480', async () => {
  const large = picture(3000, 1500).jpeg().toBuffer();

  expect(await stored(large)).toMatchObject({ width: 2000, height: 1000 });
  expect(await stored(large, 'thumb')).toMatchObject({
    width: 480,
    height: 240,
  });
});

test.each([
  [8, 90, 'full'],
  [8, 90, 'thumb'],
  [6, 270, 'full'],
  [3, 180, 'full'],
])(
  'a portrait with EXIF orientation %i comes out upright (%i°, %s)',
  async (orientation, turn, size) => {
    const portrait = await picture(40, 60).png().toBuffer();
    const sideways = sharp(portrait).rotate(turn).withMetadata({ orientation });
    const photo = await stored(sideways.jpeg().toBuffer(), size);

    expect(photo).toMatchObject({ width: 40, height: 60 });
    expect(photo.orientation).toBeUndefined();
    expect(await isUpright(photo.bytes)).toBe(true);
  },
);

test.each(['full', 'thumb'])(
  'the %s photo carries no location or other metadata',
  async size => {
    const tagged = await picture()
      .withExif({
        IFD0: { Artist: 'Grandma' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      .jpeg()
      .toBuffer();
    expect(tagged.includes('Grandma')).toBe(true);

    const photo = await stored(
      Buffer.concat([tagged, Buffer.from('Grandma')]),
      size,
    );
    expect(photo.exif ?? photo.xmp ?? photo.iptc).toBeUndefined();
    expect(photo.bytes.includes('Grandma')).toBe(false);
  },
);

test('what is transparent turns white, not black', async () => {
  const clear = sharp({
    create: { width: 8, height: 8, channels: 4, background: '#0000' },
  });
  const { bytes } = await stored(clear.png().toBuffer());

  expect(Math.min(...(await sharp(bytes).raw().toBuffer()))).toBe(255);
});

/** An AVIF relabelled as HEVC, which is how a HEIC looks to a build without that codec. */
async function heic() {
  const avif = (await picture().avif().toBuffer()).toString('latin1');
  const labels = { avif: 'heic', av01: 'hvc1', av1C: 'hvcC' };
  return Buffer.from(
    avif.replace(/avif|av01|av1C/g, label => labels[label]),
    'latin1',
  );
}

test.each([
  ['a HEIC', heic],
  ['an empty file', () => Buffer.alloc(0)],
  ['a web page', () => Buffer.from('<html><body>Soup</body></html>')],
  [
    'an SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'half a JPEG',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('%s gets a clear refusal', async (_, make) => {
  const { body } = await send(await make()).expect(415);
  expect(body.message).toMatch(/Use JPEG, PNG or WebP, and convert HEIC/);
});

test('10 MB is taken, and a byte more is not', async () => {
  const jpeg = await picture().jpeg().toBuffer();

  await send(Buffer.concat([jpeg], PHOTO_LIMITS.bytes)).expect(201);
  const { body } = await send(Buffer.concat([jpeg], PHOTO_LIMITS.bytes + 1));
  expect(body).toMatchObject({ statusCode: 413, code: 'photo_too_large' });
});

test('a small file that claims a huge picture is refused before it is decoded', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeader + 5);
  jpeg.writeUInt16BE(60_000, frameHeader + 7);

  await send(jpeg).expect(413);
});

test('a body that declares a gigabyte is refused before it is sent', async () => {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${cook.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 1e9,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

test.each([
  ['no body', call => call],
  ['JSON', call => call.send({ file: 'soup' })],
  ['another field', call => call.attach('photo', Buffer.from('x'), 'x.jpg')],
  ['no boundary', call => call.type('multipart/form-data').send('x')],
  [
    'a form cut short',
    call =>
      call.type('multipart/form-data; boundary=x').send('--x\r\nContent-'),
  ],
])('an upload with %s names the field', async (_, shape) => {
  const { body } = await shape(cook.post('/media'));
  expect(body).toMatchObject({ statusCode: 400, field: 'file' });
});

describe('a photo by its link', () => {
  let site;
  beforeAll(async () => {
    const webp = await picture().webp().toBuffer();
    site = await startSite(({ url }, response) =>
      response.end(url === '/pie.webp' ? webp : '<p>No picture</p>'),
    );
  });
  afterAll(() => site.close());

  const fromUrl = url => cook.post('/media/from-url').send({ url });

  test('is stored like an upload', async () => {
    const { body } = await fromUrl(`${site.url}/pie.webp`).expect(201);
    await cook.get(body.url).expect('Content-Type', 'image/jpeg');
  });

  test('is refused if it is no picture or no web address', async () => {
    await fromUrl(`${site.url}/page`).expect(415);
    await fromUrl('pie.webp').expect(400);
  });
});
