import { UNREADABLE_NOTE } from '../../shared/schemas/ai';
import type { CapturedDraft } from '../../shared/schemas/recipe';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import { hasCode, hasStatus, messageOf } from '../AppError';
import type { Photos } from '../photos/Photos';
import type { RunOptions } from './AiJobs';
import { blankDraft } from './blankDraft';

interface ScannedNote {
  draft: CapturedDraft;
  notice?: string;
}

export const blankNote = (photo: string) =>
  blankDraft({ sourceType: 'scan', sourceImageUrl: photo });

/** The model never got to the note, so asking again may well work. */
const wasNotRead = (error: unknown) =>
  hasStatus(error, 429) ||
  ['offline', 'cancelled', 'model_busy'].some(code => hasCode(error, code));

/** Says why too, where a better photo wouldn't help. */
const noticeOf = (error: unknown) =>
  hasStatus(error, 503)
    ? `${UNREADABLE_NOTE}. ${messageOf(error)}.`
    : UNREADABLE_NOTE;

export const scanRunner =
  (api: ApiClient, photos: Photos) =>
  async (
    { photo }: { photo: string },
    options: RunOptions,
  ): Promise<ScannedNote> => {
    const { signal } = options;
    const url = await photos.onServer(photo, { verify: true, signal });
    try {
      const request = { mediaId: url?.split('/').pop() };
      const draft: CapturedDraft = await api.stream(
        paths.aiScan,
        request,
        options,
      );
      // The phone's own copy outlives the server's sweep of unsaved photos.
      return { draft: { ...draft, sourceImageUrl: photo } };
    } catch (error) {
      if (wasNotRead(error)) throw error;
      return { draft: blankNote(photo), notice: noticeOf(error) };
    }
  };
