import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Compiles the app's animation and gesture callbacks, as Metro does. */
export function workletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /'worklet'|react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result.code, map: result.map };
      },
    },
  };
}
