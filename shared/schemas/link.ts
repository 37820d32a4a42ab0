import { z } from 'zod';
import { pickLink } from '../links/pickLink';
import { RECIPE_LIMITS } from './recipe';
import { boundedText, requiredText } from './text';

const LONGEST_SHARED_TEXT = 10_000;

/** Takes a link, or shared text with a link in it. */
export const linkRequestSchema = z.object({
  url: requiredText('Link', LONGEST_SHARED_TEXT)
    .overwrite(text => pickLink(text.slice(0, LONGEST_SHARED_TEXT)) ?? '')
    .pipe(
      boundedText('Link', RECIPE_LIMITS.sourceUrl).min(
        1,
        'The link must start with http:// or https://',
      ),
    ),
});
