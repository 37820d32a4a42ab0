import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { paths } from '../../services/api/paths';
import { AppError } from '../../services/AppError';
import type { PickedDocument } from '../../services/device/Device';
import {
  IMPORT_TOO_LARGE,
  type ImportProgress,
  type ImportReport,
  MAX_IMPORT_BYTES,
} from '../../shared/schemas/transfer';
import { useCancel } from './useCancel';

export interface ImportStatus extends ImportProgress {
  fileName: string;
  stage: 'sending' | 'reading' | 'syncing';
}

/** Asks for a file and imports it. The result is null if the cook picks none. */
export function useImport() {
  const { api, sync } = useAccount();
  const { documents } = useDevice();
  const { cancel, newSignal } = useCancel();
  const [status, setStatus] = useState<ImportStatus | null>(null);
  const advance = (change: Partial<ImportStatus>) =>
    setStatus(before => before && { ...before, ...change });

  async function send(file: PickedDocument, signal: AbortSignal) {
    const { name, size } = file;
    if (size && size > MAX_IMPORT_BYTES)
      throw new AppError('import_too_large', IMPORT_TOO_LARGE);
    setStatus({ fileName: name, stage: 'sending', fraction: 0, read: 0 });
    const report = await api.streamDocument<ImportReport, ImportProgress>(
      paths.imports,
      file,
      {
        signal,
        onUpload: fraction => advance({ fraction }),
        onProgress: progress => advance({ stage: 'reading', ...progress }),
      },
    );
    advance({ stage: 'syncing', fraction: 1 });
    await sync.now();
    return report;
  }

  const mutation = useMutation({
    async mutationFn() {
      const signal = newSignal();
      const file = await documents.pick();
      return file && send(file, signal);
    },
    // What was saved before the failure belongs in the collection too.
    onError: () => void sync.now(),
    onSettled: () => setStatus(null),
  });
  return { ...mutation, running: status, cancel };
}
