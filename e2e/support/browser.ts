import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser'].map(name => join(folder, name)),
  )
  .find(existsSync);
const executablePath = process.env.CHROMIUM_PATH ?? onPath;

export const launchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: [
    '--font-render-hinting=none',
    '--use-fake-device-for-media-stream',
    // Whatever a test does, the browser reaches loopback alone.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
};
