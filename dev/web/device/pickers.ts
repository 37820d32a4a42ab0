import type { Device } from '../../../services/device/Device';
import { postFile } from './postFile';
import { toJpegUri } from './toJpegUri';

function chooseFile(accept = '') {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export const gallery: Device['gallery'] = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && toJpegUri(file);
  },
};

export const documents: Device['documents'] = {
  async pick() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        prepare: async () => postFile(file),
      }
    );
  },
};
