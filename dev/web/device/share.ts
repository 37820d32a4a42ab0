import type { Device } from '../../../services/device/Device';
import { files } from './files';

/** In place of a share sheet, text goes to the clipboard and a file is downloaded. */
export const share: Device['share'] = {
  async text(title, text) {
    await navigator.clipboard.writeText(text);
    alert(
      `A phone opens its share sheet here. “${title}” is on your clipboard.`,
    );
  },

  async file(path) {
    const link = document.createElement('a');
    link.href = (await files.uri(path))!;
    link.download = path.split('/').pop()!;
    link.click();
  },
};
