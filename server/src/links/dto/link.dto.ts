import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { pickLink } from '../../../../shared/links/pickLink';
import { draftSchema, RECIPE_LIMITS } from '../../../../shared/schemas/recipe';
import { boundedText, requiredText } from '../../../../shared/schemas/text';

const LONGEST_SHARED_TEXT = 10_000;

const linkSchema = boundedText('Link', RECIPE_LIMITS.sourceUrl).min(
  1,
  'The link must start with http:// or https://',
);

/** Takes a link, or shared text with a link in it. */
export class LinkRequestDto extends createZodDto(
  z.object({
    url: requiredText('Link', LONGEST_SHARED_TEXT)
      .overwrite(text => pickLink(text.slice(0, LONGEST_SHARED_TEXT)) ?? '')
      .pipe(linkSchema),
  }),
) {}

export class LinkDraftDto extends createZodDto(
  draftSchema.extend({
    servingsAssumed: z.boolean(),
    imageUrl: z.string().nullable(),
  }),
) {}
