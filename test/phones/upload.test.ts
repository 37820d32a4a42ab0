import { rm, writeFile } from 'node:fs/promises';
import { startServer, type Server } from '../../e2e/support/startServer';
import { uploadForm } from '../../native/uploadForm';
import { ApiClient } from '../../services/api/ApiClient';
import { paths } from '../../services/api/paths';
import { Tokens } from '../../services/api/Tokens';
import { MemoryDevice } from '../device/MemoryDevice';
import { blobUtilOnNode } from './blobUtilOnNode';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./blobUtilOnNode').blobUtilOnNode,
);

const { CacheDir } = blobUtilOnNode.fs.dirs;
const file = `${CacheDir}/picked`;
const name = 'Oma’s "Klöße".csv';

let server: Server;
beforeAll(async () => {
  await writeFile(
    file,
    'title,ingredients,steps\nKlöße,1 kg Kartoffeln,Kochen.',
  );
  server = await startServer();
}, 120_000);
afterAll(() =>
  Promise.all([server.close(), rm(CacheDir, { recursive: true })]),
);

test('the server imports the form that a phone writes, also on a second try with a fresh token', async () => {
  const cook = await server.signUp();
  const tokens = new Tokens({ accessToken: 'expired' }, async () => cook);
  const { signal } = new AbortController();
  const api = new ApiClient(new MemoryDevice(server.url), tokens, signal);
  const onUpload = jest.fn();

  const report = await api.streamDocument(
    paths.imports,
    { name, size: null, prepare: () => uploadForm(file, name) },
    { signal, onUpload, onProgress() {} },
  );

  expect(report).toMatchObject({ imported: 1, skipped: [] });
  expect(onUpload).toHaveBeenLastCalledWith(1);
  expect((await cook.get('/recipes')).body.items).toMatchObject([
    { title: 'Klöße' },
  ]);
});

test('a form that a full disk cut short is never sent', async () => {
  jest.spyOn(blobUtilOnNode.fs, 'appendFile').mockResolvedValueOnce();
  await expect(uploadForm(file, name)).rejects.toThrow('storage is full');
});
