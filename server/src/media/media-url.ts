import { idSchema } from '../../../shared/schemas/common';
import { ApiError } from '../common/api-error';

export const mediaUrl = (id: string) => `/media/${id}`;

/** The id in a photo's address. Any other text is refused in the name of `field`. */
export function mediaIdIn(url: string | null, field: string): string | null {
  if (!url) return null;
  const { data: id } = idSchema.safeParse(/^\/media\/(.+)$/.exec(url)?.[1]);
  if (!id)
    throw ApiError.invalid(field, 'Not the address of an uploaded photo');
  return id;
}

/** Tells the phone to upload the photo again. Another cook's photo gets the same answer. */
export const photoMissing = (field: string) =>
  new ApiError(
    422,
    'media_missing',
    'The photo is no longer on the server',
    field,
  );
