import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  photoSizeSchema,
  storedPhotoSchema,
} from '../../../../shared/schemas/media';
import { requiredText } from '../../../../shared/schemas/text';

export class PhotoLinkDto extends createZodDto(
  z.object({ url: requiredText('Link', 4000) }),
) {}
export class PhotoQueryDto extends createZodDto(
  z.object({ size: photoSizeSchema.default('full') }),
) {}

export class StoredPhotoDto extends createZodDto(storedPhotoSchema) {}
