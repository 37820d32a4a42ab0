import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { paths } from '../../services/api/paths';
import { useCancel } from './useCancel';

/** Downloads the whole account as a zip, and offers it to the phone's share sheet. */
export function useExport() {
  const { api, sync, folder } = useAccount();
  const { files, share, screen } = useDevice();
  const { cancel, newSignal } = useCancel();

  const mutation = useMutation({
    async mutationFn() {
      const signal = newSignal();
      const fileName = `ladlebook-${dayjs().format('YYYY-MM-DD')}.zip`;
      const path = `${folder}/${fileName}`;
      const letSleep = screen.keepAwake();
      try {
        await sync.now();
        await api.download(paths.export, path, { signal });
        await share.file(path, 'application/zip');
        return fileName;
      } finally {
        letSleep();
        await files.remove(path);
      }
    },
  });
  return { ...mutation, cancel };
}
