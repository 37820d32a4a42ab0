// The steps of a release build that need no phone SDK.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  checkAutolinking,
  checkCodegen,
  nativeLibrariesIn,
} from './nativeLibraries';
import { buildBundle, compileBundle } from './releaseBundle';

const NOT_FOR_RELEASE =
  /^(dev|test|e2e|bench|server|node_modules\/react-native-web)\/|\.test\.tsx?$/;

function checkPlatform(platform: string, folder: string) {
  const { file, modules } = buildBundle(platform, folder);
  const strays = modules.filter(module => NOT_FOR_RELEASE.test(module));
  assert.ok(
    strays.length === 0,
    `The ${platform} bundle holds ${strays.join(', ')}`,
  );

  const libraries = nativeLibrariesIn(modules);
  checkAutolinking(platform, libraries);
  checkCodegen(platform, libraries, folder);

  const megabytes = (compileBundle(file) / 1e6).toFixed(2);
  console.log(
    `| ${platform} | ${modules.length} | ${libraries.length} | ${megabytes} MB |`,
  );
}

const folder = mkdtempSync(path.join(tmpdir(), 'ladlebook-phones-'));
try {
  console.log('| Platform | Modules | Native libraries | Hermes bytecode |');
  console.log('| --- | --- | --- | --- |');
  checkPlatform('android', folder);
  checkPlatform('ios', folder);
} finally {
  rmSync(folder, { recursive: true });
}
