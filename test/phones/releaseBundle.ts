import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { root, run, runReactNative } from './run';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles the app as a release build does. */
export function buildBundle(platform: string, folder: string) {
  const file = path.join(folder, `${platform}.js`);
  runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const modules: string[] = sources.map(source =>
    path.relative(root, source).replaceAll(path.sep, '/'),
  );
  return { file, modules };
}

/** Compiles a bundle for Hermes, and returns the bytecode's size in bytes. */
export function compileBundle(file: string) {
  const hermesc = require.resolve(
    `hermes-compiler/hermesc/${HERMESC[process.platform]}`,
  );
  run(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${file}.hbc`,
    file,
  ]);
  return statSync(`${file}.hbc`).size;
}
