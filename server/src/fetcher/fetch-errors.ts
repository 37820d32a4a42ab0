import { ApiError } from '../common/api-error';

const failure = (statusCode: number, code: string, message: string) => () =>
  new ApiError(statusCode, code, message);

export const notAWebLink = failure(
  400,
  'invalid_link',
  'The link must start with http:// or https://',
);
export const addressNotPublic = failure(
  400,
  'address_not_public',
  "That link doesn't lead to a public website",
);
export const siteRefused = failure(
  422,
  'site_refused',
  "This site won't let Ladlebook read it",
);
export const pageNotFound = failure(
  422,
  'page_not_found',
  'The site has nothing at this link',
);
export const imageTooLarge = failure(
  413,
  'photo_too_large',
  'The picture is larger than 10 MB',
);
export const siteUnreachable = failure(
  504,
  'site_unreachable',
  'Site unreachable',
);
