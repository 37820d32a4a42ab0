import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { root, runReactNative } from './run';

const folderOf = (library: string) => path.join(root, 'node_modules', library);

/** The libraries with native code that a bundle's modules come from. */
export function nativeLibrariesIn(modules: string[]) {
  const libraries = modules.flatMap(
    module => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(module)?.[1] ?? [],
  );
  return [...new Set(libraries)].filter(
    library =>
      library !== 'react-native' &&
      readdirSync(folderOf(library)).some(name => name.endsWith('.podspec')),
  );
}

export function checkAutolinking(platform: string, libraries: string[]) {
  const { project, dependencies } = JSON.parse(
    runReactNative('cli.js', ['config']),
  );
  assert.ok(project[platform], `There is no ${platform} project`);

  const linked = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  assert.deepEqual(
    {
      importedButNotLinked: libraries.filter(name => !linked.includes(name)),
      linkedButNotImported: linked.filter(name => !libraries.includes(name)),
    },
    { importedButNotLinked: [], linkedButNotImported: [] },
  );
}

export function checkCodegen(
  platform: string,
  libraries: string[],
  folder: string,
) {
  const output = path.join(folder, platform);
  runReactNative('scripts/generate-codegen-artifacts.js', [
    `--path=${root}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
  ]);

  const generated = readdirSync(output, { recursive: true }).join('\n');
  for (const library of libraries) {
    const manifest = readFileSync(
      path.join(folderOf(library), 'package.json'),
      'utf8',
    );
    const { codegenConfig } = JSON.parse(manifest);
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    assert.ok(
      generated.includes(codegenConfig.name),
      `Codegen wrote nothing for ${library}`,
    );
  }
}
