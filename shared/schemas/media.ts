import { z } from 'zod';
import { idSchema } from './common';

export const PHOTO_LIMITS = {
  bytes: 10 * 1024 * 1024,
  pixels: 64_000_000,
  longEdge: 2000,
} as const;

export const photoSizeSchema = z.enum(['full', 'thumb']);

export const storedPhotoSchema = z.object({
  id: idSchema,
  /** Relative to the API. */
  url: z.string(),
});

export type StoredPhoto = z.infer<typeof storedPhotoSchema>;
export type PhotoSize = z.infer<typeof photoSizeSchema>;
