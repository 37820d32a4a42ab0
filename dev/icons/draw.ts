// Redraws both phones' icons, splash logos and launch colours from the mark and the palette.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { palettes } from '../../theme/palette';
import { drawMark } from './drawMark';

const { light, dark } = palettes;
const SPLASH_LOGO_POINTS = 104;

function androidColors(colors: Record<string, string>) {
  const lines = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

// Drawn for the densest screens, at four pixels a point. Android scales them down.
const android = {
  'mipmap-xxxhdpi/ic_launcher.png': drawMark({
    pixels: 48 * 4,
    share: 44 / 48,
    onTile: true,
  }),
  'drawable-xxxhdpi/ic_launcher_foreground.png': drawMark({
    pixels: 108 * 4,
    share: 68 / 108,
  }),
  'drawable-xxxhdpi/ic_notification.png': drawMark({
    pixels: 24 * 4,
    share: 1.3,
  }),
  'drawable-xxxhdpi/splash_logo.png': drawMark({
    pixels: 288 * 4,
    share: SPLASH_LOGO_POINTS / 288,
    onTile: true,
  }),
  'values/colors.xml': androidColors({
    canvas: light.canvas,
    accent: light.accent,
    icon_ground: light.accent,
  }),
  'values-night/colors.xml': androidColors({
    canvas: dark.canvas,
    accent: dark.accent,
  }),
};

function iosAsset(contents: object) {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

function iosColor(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g)!.map(byte => `0x${byte}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

const ios = {
  // The App Store refuses an icon with transparency.
  'AppIcon.appiconset/icon.png': drawMark({ pixels: 1024 }).flatten({
    background: light.accent,
  }),
  'AppIcon.appiconset/Contents.json': iosAsset({
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  }),
  'SplashLogo.imageset/logo.png': drawMark({
    pixels: SPLASH_LOGO_POINTS * 3,
    onTile: true,
  }),
  'SplashLogo.imageset/Contents.json': iosAsset({
    images: [{ filename: 'logo.png', idiom: 'universal', scale: '3x' }],
  }),
  'Canvas.colorset/Contents.json': iosAsset({
    colors: [
      iosColor(light.canvas),
      {
        ...iosColor(dark.canvas),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  }),
};

async function writeFiles(folder: string, files: typeof android | typeof ios) {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(__dirname, '../..', folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
  }
}

void writeFiles('android/app/src/main/res', android);
void writeFiles('ios/Ladlebook/Images.xcassets', ios);
